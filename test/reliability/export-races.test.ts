import { listStoredData } from '@/test/support/stored-data';

import { createLaunch, runImport, type Launch } from './analysis-actions';
import { recordServiceCalls, runDuringServiceCall } from './service-calls';

jest.useFakeTimers();

let callNames: string[];

async function launchWithSession() {
  const launch = await createLaunch();
  await runImport(launch);
  return launch;
}

async function runExport({ library, videoExport }: Launch) {
  videoExport.getState().startExport(library.getState().sessions[0].id);
  await jest.runAllTimersAsync();
}

async function runCancelledExport(launch: Launch, callIndex: number) {
  runDuringServiceCall(launch.services, callIndex, launch.videoExport.getState().cancelExport);
  await runExport(launch);
}

beforeAll(async () => {
  const launch = await launchWithSession();
  callNames = recordServiceCalls(launch.services);
  await runExport(launch);
  expect(callNames).toContain('saveVideo');
});

test('Cancel during each service call leaves the stored data unchanged', async () => {
  for (const callIndex of callNames.keys()) {
    const launch = await launchWithSession();
    const storedData = listStoredData(launch.services);

    await runCancelledExport(launch, callIndex);

    expect({ callIndex, storedData: listStoredData(launch.services) }).toEqual({ callIndex, storedData });
  }
});

test('Cancel during each service call before the copy to Photos saves nothing', async () => {
  for (let callIndex = 0; callIndex < callNames.indexOf('saveVideo'); callIndex++) {
    const launch = await launchWithSession();

    await runCancelledExport(launch, callIndex);

    const { savedVideoUris } = launch.services.photoLibrary;
    expect({ callIndex, savedVideoUris }).toEqual({ callIndex, savedVideoUris: [] });
  }
});

test('deleting the session during each service call leaves no data', async () => {
  for (const callIndex of callNames.keys()) {
    const launch = await launchWithSession();
    const { sessions, deleteSession } = launch.library.getState();
    runDuringServiceCall(launch.services, callIndex, () => deleteSession(sessions[0].id));

    await runExport(launch);

    expect({ callIndex, storedData: listStoredData(launch.services) }).toEqual({ callIndex, storedData: [] });
  }
});
