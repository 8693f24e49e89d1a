import { getJoint, type SessionSamples } from '@/src/analysis/frame-samples';
import { findSampleIndex, getTrackId } from '@/src/analysis/joint-samples';
import { JOINT_NAMES, type Rect } from '@/src/analysis/joints';
import { clampValue } from '@/src/analysis/series/statistics';
import type { Swing } from '@/src/analysis/types';

import { getSwingFrameIndexes } from './timeline';

/** The margin for the head, hands and feet, as a fraction of the joints' extent on the same axis. */
const MARGIN_FRACTION = 0.12;
/** Limits the magnification. A fraction of the frame's short side. */
const MIN_HEIGHT_FRACTION = 0.25;

interface Extent {
  center: number;
  length: number;
}

/** Returns the region, in pixels and of `aspectRatio` (width / height), that contains the player throughout `swing`. */
export function computeSwingViewBox(samples: SessionSamples, swing: Swing, aspectRatio: number): Rect {
  const { frameSize } = samples;
  const trackId = getTrackId(samples, findSampleIndex(samples, swing.peakMs));
  const joints = getSwingFrameIndexes(samples, swing)
    .filter((frameIndex) => getTrackId(samples, frameIndex) === trackId)
    .flatMap((frameIndex) => JOINT_NAMES.map((_, jointIndex) => getJoint(samples, frameIndex, jointIndex)))
    .filter((joint) => joint !== null);
  const horizontal = computeExtent(
    joints.map(({ x }) => x),
    frameSize.width,
  );
  const vertical = computeExtent(
    joints.map(({ y }) => y),
    frameSize.height,
  );

  const minHeight = MIN_HEIGHT_FRACTION * Math.min(frameSize.width, frameSize.height);
  const height = Math.max(vertical.length, horizontal.length / aspectRatio, minHeight);
  const width = height * aspectRatio;
  return {
    x: computeOrigin({ center: horizontal.center, length: width }, frameSize.width),
    y: computeOrigin({ center: vertical.center, length: height }, frameSize.height),
    width,
    height,
  };
}

/** Returns the extent of `coordinates` and their margin within the frame, or the whole frame when there are none. */
function computeExtent(coordinates: readonly number[], frameLength: number): Extent {
  if (coordinates.length === 0) return { center: frameLength / 2, length: frameLength };
  const minimum = coordinates.reduce((first, second) => Math.min(first, second));
  const maximum = coordinates.reduce((first, second) => Math.max(first, second));
  const margin = (maximum - minimum) * MARGIN_FRACTION;
  const start = Math.max(minimum - margin, 0);
  const end = Math.min(maximum + margin, frameLength);
  return { center: (start + end) / 2, length: end - start };
}

/** Moves the extent inside the frame, or centres it on a frame that is shorter. */
function computeOrigin({ center, length }: Extent, frameLength: number): number {
  const maxOrigin = frameLength - length;
  return maxOrigin < 0 ? maxOrigin / 2 : clampValue(center - length / 2, 0, maxOrigin);
}
