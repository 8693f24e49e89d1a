import { NO_CORRECTIONS } from '@/src/analysis/types';
import { ServiceError } from '@/src/services/service-error';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import { createDeviceWithSessions, launchStores } from '@/test/support/device-sessions';

const storageFullError = new ServiceError('storage-full', 'Injected failure');

test.each([
  ['the swings', 0],
  ['the unscored record', 1],
  ['the corrections', 2],
  ['the final record', 3],
])(
  'a correction that fails to write %s changes neither the record nor the corrections',
  async (_, failingIndex) => {
    const {
      services,
      sessions: [session],
    } = await createDeviceWithSessions();
    const { library } = await launchStores(services);
    const { setItem } = services.keyValueStorage;
    let writeIndex = 0;
    services.keyValueStorage.setItem = (key, value) =>
      writeIndex++ === failingIndex ? Promise.reject(storageFullError) : setItem(key, value);

    await expect(library.getState().setSlowMotionFactor(session.id, 2)).rejects.toBe(storageFullError);

    const { repository } = createWorkflowContext(services);
    expect(await repository.readSession(session.id)).toEqual(session);
    expect(await repository.readCorrections(session.id)).toEqual(NO_CORRECTIONS);
  },
);
