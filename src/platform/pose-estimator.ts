import { Platform } from 'react-native';

import type { PoseResult, StrokeMediaModule } from '@/modules/stroke-media';
import type { Person } from '@/src/analysis/joints';
import {
  convertMediaPipeLandmarks,
  convertPoses,
  convertVisionLandmarks,
} from '@/src/analysis/pose-landmarks';
import type { PoseEstimator } from '@/src/services/pose-estimator';

import { convertStrokeMediaError } from './native-errors';

const convertLandmarks = Platform.OS === 'ios' ? convertVisionLandmarks : convertMediaPipeLandmarks;

export function createPoseEstimator(strokeMedia: StrokeMediaModule): PoseEstimator {
  return {
    async estimate(frameUri, tMs) {
      try {
        return convertPoseResult(await strokeMedia.estimatePose(frameUri, tMs));
      } catch (error) {
        throw convertStrokeMediaError(error, 'pose-failed');
      }
    },
  };
}

export function convertPoseResult(result: PoseResult): Person[] {
  return convertPoses(result.poses, result, convertLandmarks);
}
