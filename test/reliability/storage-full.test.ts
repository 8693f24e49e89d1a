import { listStoredData } from '@/test/support/stored-data';

import {
  expectUninterruptedResult,
  createLaunch,
  runImport,
  runRetry,
  type Launch,
} from './analysis-actions';
import { fillStorageAfter } from './fill-storage';

jest.useFakeTimers();

/** Fills storage at each write of an import in turn, and returns the launches whose job has `status`. */
async function collectFailedImports(status: 'rejected' | 'failed') {
  const imports: { launch: Launch; freeStorage: () => void }[] = [];
  for (let writeCount = 0; ; writeCount++) {
    const launch = await createLaunch();
    const freeStorage = fillStorageAfter(launch.services, writeCount);
    await runImport(launch);
    const { job } = launch.analysis.getState();
    if (job.status === 'completed') break;
    expect(job).toMatchObject({ cause: 'storage-full' });
    if (job.status === status) imports.push({ launch, freeStorage });
  }
  expect(imports.length).toBeGreaterThan(1);
  return imports;
}

describe('storage that fills at each write of the copy', () => {
  test('leaves no partial data after a relaunch', async () => {
    for (const { launch } of await collectFailedImports('rejected')) {
      await createLaunch(launch.services);

      expect(listStoredData(launch.services)).toEqual([]);
    }
  });

  test('allows the same import once space is free', async () => {
    for (const { launch, freeStorage } of await collectFailedImports('rejected')) {
      freeStorage();

      await runImport(launch);

      expect(launch.library.getState().sessions).toMatchObject([{ status: 'ready', gradedSwingCount: 1 }]);
    }
  });
});

describe('storage that fills at each write of the analysis', () => {
  test('gives the uninterrupted result on Retry once space is free', async () => {
    for (const { launch, freeStorage } of await collectFailedImports('failed')) {
      freeStorage();

      await runRetry(launch);

      await expectUninterruptedResult(launch);
    }
  });

  test('gives the uninterrupted result after a failed Retry and a relaunch on the full device', async () => {
    for (const { launch, freeStorage } of await collectFailedImports('failed')) {
      await runRetry(launch);
      const nextLaunch = await createLaunch(launch.services);
      freeStorage();

      await runRetry(nextLaunch);

      await expectUninterruptedResult(nextLaunch);
    }
  });
});
