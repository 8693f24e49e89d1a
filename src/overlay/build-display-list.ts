import type { FrameSample } from '@/src/analysis/frame-samples';
import type { Size } from '@/src/analysis/joints';
import type { Swing } from '@/src/analysis/types';

import { buildReadout } from './build-readout';
import { buildSkeleton } from './build-skeleton';
import type { DisplayList } from './primitives';

export interface DisplayListOptions {
  /** The upright video frame, in pixels. */
  frameSize: Size;
  /** The swing in progress at the sample's time, or null between swings. */
  swing: Swing | null;
  includeReadout: boolean;
}

/** Returns the overlay of one frame. Playback and export both draw this list. */
export function buildDisplayList(
  sample: FrameSample,
  { frameSize, swing, includeReadout }: DisplayListOptions,
): DisplayList {
  const skeleton = buildSkeleton(sample, frameSize, swing?.hittingArm ?? null);
  return includeReadout ? [...skeleton, ...buildReadout(sample.metrics, frameSize, swing)] : skeleton;
}
