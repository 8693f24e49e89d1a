import { getBlob } from '@/dev/storage/blob-registry';
import type { PoseEstimator } from '@/src/services/pose-estimator';
import { ServiceError } from '@/src/services/service-error';

import { runBlazePose } from './blaze-pose';
import { decodedFramesByUri } from './decoded-frames';
import { isSampleClip, replaySampleTrack } from './sample-clip';

/** Replays the sample clip's pose track, and runs BlazePose on the frames of any other video. */
export const poseEstimator: PoseEstimator = {
  async estimate(frameUri, tMs) {
    const frame = decodedFramesByUri.get(frameUri);
    if (!frame) throw new ServiceError('pose-failed', `No decoded frame exists at frameUri=${frameUri}`);
    try {
      return await (isSampleClip(getBlob(frame.videoUri))
        ? replaySampleTrack(tMs)
        : runBlazePose(frame, tMs));
    } catch (error) {
      throw new ServiceError('pose-failed', `Pose estimation failed at tMs=${tMs}`, { cause: error });
    }
  },
};
