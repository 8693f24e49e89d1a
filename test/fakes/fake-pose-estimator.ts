import { JOINT_NAMES, type Person } from '@/src/analysis/joints';
import type { PoseTrack } from '@/src/analysis/pose-track';
import { createRecord } from '@/src/analysis/records';
import type { PoseEstimator } from '@/src/services/pose-estimator';
import { ServiceError } from '@/src/services/service-error';

import { parseFakeFrameUri } from './fake-frame-source';

const LOW_CONFIDENCE = 0.1;

export type PoseFault = 'no-person' | 'low-confidence' | 'throw';

export interface FakePoseEstimator extends PoseEstimator {
  /** Assign this to inject a fault. A frame for which it returns null is replayed unchanged. */
  getFault(tMs: number): PoseFault | null;
}

/** Replays a track's people for the frames of `createFakeFrameSource`. */
export function createFakePoseEstimator(getTrack: (videoUri: string) => PoseTrack): FakePoseEstimator {
  const estimator: FakePoseEstimator = {
    getFault: () => null,

    async estimate(frameUri, tMs) {
      const { videoUri, frameIndex } = parseFakeFrameUri(frameUri);
      const { people } = getTrack(videoUri).frames[frameIndex];
      switch (estimator.getFault(tMs)) {
        case 'no-person':
          return [];
        case 'low-confidence':
          return people.map(lowerConfidence);
        case 'throw':
          throw new ServiceError('pose-failed', `Injected failure at tMs=${tMs}`);
        case null:
          return people;
      }
    },
  };
  return estimator;
}

function lowerConfidence({ box, joints }: Person): Person {
  return {
    box,
    joints: createRecord(JOINT_NAMES, (name) => joints[name] && { ...joints[name], conf: LOW_CONFIDENCE }),
  };
}
