import { yieldToEventLoop } from '@/src/services/event-loop';
import { readSessionSamples } from '@/src/storage/sample-storage';
import { createDeviceWithSessions, getSessions, launchStores } from '@/test/support/device-sessions';

test('reloads the retained samples after a change of the video speed', async () => {
  const { services, sessions } = await createDeviceWithSessions();
  const stores = await launchStores(services);
  stores.samples.getState().retainResource(sessions[0]);
  await stores.library.getState().setSlowMotionFactor(sessions[0].id, 2);
  const [session] = getSessions(stores);

  stores.samples.getState().retainResource(session);
  await yieldToEventLoop();

  expect(stores.samples.getState().resources[session.id]).toEqual({
    status: 'ready',
    value: await readSessionSamples(services.fileStorage, session),
  });
});
