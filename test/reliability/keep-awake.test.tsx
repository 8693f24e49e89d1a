import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { advanceRender, runExport, startExport } from '@/test/support/export-actions';
import { importClip, renderApp, startImport } from '@/test/support/render-app';

import { blockEstimate, TRACK } from './analysis-actions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let services: FakeServices;
let wakeLockCount = 0;

function useCountedWakeLock() {
  useEffect(() => {
    wakeLockCount += 1;
    return () => {
      wakeLockCount -= 1;
    };
  }, []);
}

beforeEach(async () => {
  jest.mocked(useKeepAwake).mockImplementation(useCountedWakeLock);
  services = createFakeServices();
  await renderApp(services);
});

test('holds a wake lock during analysis', async () => {
  blockEstimate(services, 90);

  await startImport(services, TRACK);

  expect(wakeLockCount).toBe(1);
});

test('releases the wake lock after analysis', async () => {
  await importClip(services, TRACK);

  expect(wakeLockCount).toBe(0);
});

test('holds a wake lock during export', async () => {
  await importClip(services, TRACK);

  await startExport();
  await advanceRender(0.5);

  expect(wakeLockCount).toBe(1);
});

test('releases the wake lock after export', async () => {
  await importClip(services, TRACK);

  await runExport();

  expect(wakeLockCount).toBe(0);
});
