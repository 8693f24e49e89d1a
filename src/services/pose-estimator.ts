import type { Person } from '@/src/analysis/joints';

export interface PoseEstimator {
  /** Returns each person found, in pixels of the upright video, with no confidence threshold applied. */
  estimate(frameUri: string, tMs: number): Promise<Person[]>;
}
