import { createHash } from 'node:crypto';

import { getMetricPath, getSamplePath, getSessionKey, getSwingsKey } from '@/src/storage/storage-layout';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import { readSessionSamples } from '@/src/storage/sample-storage';
import { createCrashingServices } from '@/test/fakes/crashing-services';
import type { FakeServices } from '@/test/fakes/fake-services';

import { getSessions, launchStores, waitForAnalysis, waitForRegrades } from './device-sessions';
import { listStoredData } from './stored-data';

/**
 * Runs `runWorkflow` on a new device once per crash point and once without a crash, and recovers each device.
 * Returns the distinct outcomes in order of first occurrence.
 */
export async function listCrashOutcomes(
  createDevice: () => Promise<FakeServices>,
  runWorkflow: (services: FakeServices) => Promise<unknown>,
) {
  const outcomes = new Map<string, Awaited<ReturnType<typeof recoverDevice>>>();
  let hasCrashed = true;
  for (let crashIndex = 0; hasCrashed; crashIndex++) {
    const services = await createDevice();
    const { crashingServices, crash } = createCrashingServices(services, crashIndex);
    hasCrashed = await Promise.race([
      crash.then(() => true),
      runWorkflow(crashingServices).then(() => false),
    ]);
    if (!hasCrashed && crashIndex === 0) throw new Error('runWorkflow performed no write');
    const outcome = await recoverDevice(services);
    outcomes.set(JSON.stringify(outcome), outcome);
  }
  return [...outcomes.values()];
}

/** Launches, accepts every offer to analyse or resume, and reads all of the resulting data. */
export async function recoverDevice(services: FakeServices) {
  const stores = await launchStores(services);
  await waitForRegrades(stores);
  for (const { id, cause } of stores.library.getState().unreadableSessions) {
    if (cause !== 'missing-record') throw new Error(`sessionId=${id} is unreadable with cause=${cause}`);
    await stores.library.getState().resetSession(id, 'auto');
  }
  for (const session of getSessions(stores).filter(({ status }) => status !== 'ready')) {
    stores.analysis.getState().retryAnalysis(session);
    await waitForAnalysis(stores);
  }

  const { repository } = createWorkflowContext(services);
  const sessions = [];
  const referencedData: string[] = [];
  for (const session of getSessions(stores)) {
    const { id, revision, name, status, scoringVersion, medianScore } = session;
    const { values, metrics } = await readSessionSamples(services.fileStorage, session);
    sessions.push({
      name,
      status,
      scoringVersion,
      medianScore,
      hasVideo: await services.fileStorage.hasFile(session.videoPath),
      // A recovered recording gets a new session id.
      swings: (await repository.readSwings(session)).map((swing) => ({
        ...swing,
        id: null,
        sessionId: null,
      })),
      corrections: await repository.readCorrections(id),
      sampleHash: createHash('sha1').update(values).update(metrics.torsoLen).digest('hex'),
    });
    referencedData.push(session.videoPath, session.thumbPath, getSamplePath(id), getMetricPath(id, revision));
    referencedData.push(
      getSessionKey('session', id),
      getSessionKey('corrections', id),
      getSwingsKey(id, revision),
    );
  }
  return {
    sessions,
    unreferencedData: listStoredData(services).filter((item) => !referencedData.includes(item)),
  };
}
