import type { MetricSeries, SessionSamples } from '@/src/analysis/frame-samples';
import { packTrackedFrames, type JointSamples, type TrackedFrame } from '@/src/analysis/joint-samples';
import type { FileStorage } from '@/src/services/file-storage';

import { decodeMetricFile } from './metric-codec';
import { decodeSampleFile, encodeSampleFile, encodeSampleFrames } from './sample-codec';
import type { Session } from './session-schema';
import { CorruptDataError } from './storage-errors';
import { getMetricPath, getSamplePath } from './storage-layout';

/** Reads the joints of a ready session. Throws `CorruptDataError` unless the file has every graded frame. */
export async function readGradedJointSamples(
  fileStorage: FileStorage,
  session: Session,
): Promise<JointSamples> {
  const samples = await readJointSamples(fileStorage, session);
  assertFrameCount(session, samples.frameCount);
  return samples;
}

/** Reads the joints and per-frame metrics of a ready session. */
export async function readSessionSamples(
  fileStorage: FileStorage,
  session: Session,
): Promise<SessionSamples> {
  const samples = await readGradedJointSamples(fileStorage, session);
  const metrics = await readMetrics(fileStorage, session);
  assertFrameCount(session, metrics.torsoLen.length);
  return { ...samples, metrics };
}

export async function readMetrics(
  fileStorage: FileStorage,
  { id, revision }: Pick<Session, 'id' | 'revision'>,
): Promise<MetricSeries> {
  return decodeMetricFile(await readFile(fileStorage, getMetricPath(id, revision)));
}

/** Reads the frames that have been saved so far. */
export async function readJointSamples(
  fileStorage: FileStorage,
  session: Pick<Session, 'id'>,
): Promise<JointSamples> {
  return decodeSampleFile(await readFile(fileStorage, getSamplePath(session.id)));
}

/** Makes the sample file end after a whole frame, so that it can be appended to, and returns its frames. */
export async function prepareSampleFile(fileStorage: FileStorage, session: Session): Promise<JointSamples> {
  const samples = await readJointSamples(fileStorage, session).catch((error: unknown) => {
    if (error instanceof CorruptDataError) return packFrames(session, []);
    throw error;
  });
  const path = getSamplePath(session.id);
  const bytes = encodeSampleFile(samples);
  if (samples.frameCount === 0 || bytes.length !== (await fileStorage.getByteCount(path))) {
    await fileStorage.writeBytes(path, bytes);
  }
  return samples;
}

export function appendSampleFrames(
  fileStorage: FileStorage,
  session: Session,
  frames: readonly TrackedFrame[],
): Promise<void> {
  return fileStorage.appendBytes(getSamplePath(session.id), encodeSampleFrames(packFrames(session, frames)));
}

function packFrames({ width, height }: Session, frames: readonly TrackedFrame[]): JointSamples {
  return packTrackedFrames(frames, { width, height });
}

async function readFile(fileStorage: FileStorage, path: string): Promise<Uint8Array> {
  const bytes = await fileStorage.readBytes(path);
  if (!bytes) throw new CorruptDataError(`No file exists at path=${path}`);
  return bytes;
}

function assertFrameCount(session: Session, frameCount: number): void {
  if (frameCount === session.frameCount) return;
  throw new CorruptDataError(
    `Expected frameCount=${session.frameCount} for sessionId=${session.id}, found ${frameCount}`,
  );
}
