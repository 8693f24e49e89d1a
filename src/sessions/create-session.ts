import { createRecord } from '@/src/analysis/records';
import { COMPONENT_NAMES, METRIC_NAMES, type HandedHint, type SessionSummary } from '@/src/analysis/types';
import type { VideoInfo } from '@/src/services/frame-source';
import type { PickedVideo } from '@/src/services/video-picker';
import { UNSCORED_VERSION, type Session, type SessionSource } from '@/src/storage/session-schema';
import { getSessionDirectory, getThumbnailPath, getVideoPath } from '@/src/storage/storage-layout';

import { assertClipDuration } from './clip-limits';
import { ClipError } from './failure-cause';
import type { WorkflowContext } from './workflow-context';

const EMPTY_SUMMARY: SessionSummary = {
  medianScore: null,
  medians: createRecord(METRIC_NAMES, () => null),
  componentMedians: createRecord(COMPONENT_NAMES, () => null),
  keyNumberMedians: { peakSpeedTorsoPerSec: null, turnDeg: null, minKneeDeg: null, finishDeg: null },
  swingCount: 0,
  gradedSwingCount: 0,
  coaching: [],
  slowMotionFactor: 1,
  slowMotionSuspected: false,
};

export interface SessionDetails {
  name: string;
  source: SessionSource;
  handedHint: HandedHint;
}

/**
 * Moves a temporary video into app storage, validates it and stores an "analyzing" session for it. A failure
 * deletes an import. A recording has no other copy, so it is deleted only when it is too short to analyse.
 */
export async function createSession(
  context: WorkflowContext,
  video: PickedVideo,
  details: SessionDetails,
): Promise<Session> {
  const { fileStorage, repository } = context;
  const id = context.generateUuid();
  try {
    // Precedes the move: after a crash, a stored video without a record counts as a recording, which has no maximum.
    if (details.source === 'imported') await readValidVideoInfo(context, video.uri, details.source);
    const videoPath = getVideoPath(id, video.fileName);
    await fileStorage.moveTemporaryFile(video.uri, videoPath);
    return await repository.insertSession(await prepareSession(context, id, videoPath, details));
  } catch (error) {
    if (details.source === 'imported' || error instanceof ClipError) {
      // A failed deletion must not replace `error`.
      await Promise.allSettled([
        fileStorage.deleteTemporaryFile(video.uri),
        fileStorage.deletePath(getSessionDirectory(id)),
      ]);
    }
    throw error;
  }
}

/** Validates the stored video, saves its thumbnail and returns an "analyzing" record, which the caller stores. */
export async function prepareSession(
  context: WorkflowContext,
  id: string,
  videoPath: string,
  details: SessionDetails,
): Promise<Session> {
  const videoInfo = await readValidVideoInfo(context, context.fileStorage.getUri(videoPath), details.source);
  const session = buildSession(id, videoPath, videoInfo, details);
  await saveThumbnail(context, session);
  return session;
}

async function readValidVideoInfo(
  { frameSource }: WorkflowContext,
  videoUri: string,
  source: SessionSource,
): Promise<VideoInfo> {
  const videoInfo = await frameSource.getVideoInfo(videoUri);
  assertClipDuration(videoInfo.durationMs, source);
  return videoInfo;
}

function buildSession(id: string, videoPath: string, videoInfo: VideoInfo, details: SessionDetails): Session {
  return {
    ...EMPTY_SUMMARY,
    ...details,
    id,
    createdAt: new Date().toISOString(),
    videoPath,
    thumbPath: getThumbnailPath(id),
    durationMs: Math.round(videoInfo.durationMs),
    fps: videoInfo.nominalFps,
    width: Math.round(videoInfo.width),
    height: Math.round(videoInfo.height),
    frameCount: 0,
    excludedSwingCount: 0,
    status: 'analyzing',
    scoringVersion: UNSCORED_VERSION,
    revision: 0,
  };
}

/** Uses the middle of the clip, because a player who films alone is still walking to the court at its start. */
async function saveThumbnail(
  { fileStorage, thumbnailGenerator }: WorkflowContext,
  session: Session,
): Promise<void> {
  try {
    const videoUri = fileStorage.getUri(session.videoPath);
    const thumbnailUri = await thumbnailGenerator.createThumbnail(
      videoUri,
      Math.round(session.durationMs / 2),
    );
    await fileStorage
      .moveTemporaryFile(thumbnailUri, session.thumbPath)
      .catch(() => fileStorage.deleteTemporaryFile(thumbnailUri));
  } catch {
    // A session is complete without a thumbnail: lists show an icon instead.
  }
}
