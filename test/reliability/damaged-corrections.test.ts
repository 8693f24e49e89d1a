import { createWorkflowContext } from '@/src/sessions/workflow-context';
import { getSessionKey } from '@/src/storage/storage-layout';
import type { FakeServices } from '@/test/fakes/fake-services';
import {
  createDeviceWithSessions,
  getSessions,
  launchStores,
  OUTDATED_SCORES,
  patchRecord,
  waitForRegrades,
} from '@/test/support/device-sessions';

let services: FakeServices;

async function regradeOnLaunch(sessionId: string) {
  patchRecord(services, sessionId, OUTDATED_SCORES);
  const stores = await launchStores(services);
  await waitForRegrades(stores);
  return getSessions(stores)[0];
}

describe.each([
  ['unparsable', (key: string) => services.keyValueStorage.setItem(key, '{')],
  ['missing', (key: string) => services.keyValueStorage.removeItem(key)],
])('a re-grade with %s corrections', (_, damageValue) => {
  let session;
  let library;

  beforeEach(async () => {
    const device = await createDeviceWithSessions();
    services = device.services;
    [session] = device.sessions;
    library = (await launchStores(services)).library.getState();
  });

  test('keeps the video speed', async () => {
    await library.setSlowMotionFactor(session.id, 2);
    await damageValue(getSessionKey('corrections', session.id));

    expect(await regradeOnLaunch(session.id)).toMatchObject({ revision: 3, slowMotionFactor: 2 });
  });

  test('keeps the exclusions', async () => {
    const [swing] = await createWorkflowContext(services).repository.readSwings(session);
    await library.setSwingExcluded(session.id, swing, true);
    await damageValue(getSessionKey('corrections', session.id));

    expect(await regradeOnLaunch(session.id)).toMatchObject({ revision: 3, excludedSwingCount: 1 });
  });
});
