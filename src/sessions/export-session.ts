import { generateTimedDisplayLists } from '@/src/overlay/timeline';
import type { FileStorage } from '@/src/services/file-storage';
import { ServiceError, throwIfAborted } from '@/src/services/service-error';
import { readSessionSamples } from '@/src/storage/sample-storage';
import type { Session } from '@/src/storage/session-schema';

import { ExportError } from './export-failure';
import { estimateRequiredByteCount } from './export-size';
import type { WorkflowContext } from './workflow-context';

interface ExportOptions {
  signal: AbortSignal;
  /** Receives the rendered fraction, from 0 to 1. */
  onProgress(fraction: number): void;
  /** Called before the permission request. The last `onProgress` fraction can be below 1. */
  onRenderEnd(): void;
  /** Called before the copy into the photo library, which `signal` cannot abort. */
  onSaveStart(): void;
}

/** Renders the annotated MP4 and adds it to the photo library. Deletes the temporary file after every outcome. */
export async function exportSession(
  context: WorkflowContext,
  session: Session,
  { signal, onProgress, onRenderEnd, onSaveStart }: ExportOptions,
): Promise<void> {
  const { fileStorage, overlayRenderer, photoLibrary, repository } = context;
  assertVideoSpeedKnown(session);
  await assertVideoExists(fileStorage, session);
  await assertFreeSpace(fileStorage, session);
  const [samples, swings] = await Promise.all([
    readSessionSamples(fileStorage, session),
    repository.readSwings(session),
  ]);
  throwIfAborted(signal);

  // Unique, because a cancelled export can still be deleting its file when the next one starts.
  const outputUri = fileStorage.createTemporaryUri(`CourtCoil-${context.generateUuid()}.mp4`);
  try {
    const videoUri = fileStorage.getUri(session.videoPath);
    const displayLists = generateTimedDisplayLists(samples, swings);
    await overlayRenderer.renderVideo({ videoUri, outputUri, displayLists, onProgress, signal });
    onRenderEnd();
    if (!(await photoLibrary.requestAddPermission())) {
      throw new ExportError('permission-denied', 'The add-only photo library permission was denied');
    }
    throwIfAborted(signal);
    onSaveStart();
    await photoLibrary.saveVideo(outputUri);
  } finally {
    // A failed deletion must not replace the outcome. The next launch deletes every temporary file.
    await fileStorage.deleteTemporaryFile(outputUri).catch(() => {});
  }
}

/** The swings and speeds in the readout are wrong until the player has chosen the video's speed. */
function assertVideoSpeedKnown({ id, slowMotionSuspected }: Session): void {
  if (!slowMotionSuspected) return;
  throw new ExportError('video-speed-needed', `slowMotionSuspected=true for sessionId=${id}`);
}

async function assertVideoExists(fileStorage: FileStorage, { videoPath }: Session): Promise<void> {
  if (await fileStorage.hasFile(videoPath)) return;
  throw new ExportError('video-missing', `No file exists at videoPath=${videoPath}`);
}

async function assertFreeSpace(fileStorage: FileStorage, session: Session): Promise<void> {
  const requiredByteCount = estimateRequiredByteCount(session);
  const availableByteCount = await fileStorage.getAvailableByteCount();
  if (availableByteCount >= requiredByteCount) return;
  throw new ServiceError(
    'storage-full',
    `availableByteCount=${availableByteCount} is below requiredByteCount=${requiredByteCount}`,
  );
}
