import { getJoint, type SessionSamples } from '@/src/analysis/frame-samples';
import { getSampleTimeMs, getTrackId } from '@/src/analysis/joint-samples';
import { JOINT_NAMES } from '@/src/analysis/joints';
import type { Swing } from '@/src/analysis/types';
import { colors } from '@/src/theme/colors';

import { buildLine } from './build-skeleton';
import type { DisplayList, LinePrimitive } from './primitives';
import { getSampleEndMs, getSwingFrameIndexes } from './timeline';

const PATH_STYLE = { strokeWidth: 0.006, color: colors.warning };
const OUTLINE_STYLE = { strokeWidth: 0.01, color: colors.scrim };

/** Returns the hitting wrist's path through `swing`, with a gap wherever the wrist was not tracked. */
export function buildWristPath(samples: SessionSamples, swing: Swing): DisplayList {
  const wristIndex = JOINT_NAMES.indexOf(`${swing.hittingArm}Wrist`);
  const lines: LinePrimitive[] = [];
  for (const frameIndex of getSwingFrameIndexes(samples, swing).slice(1)) {
    const start = getJoint(samples, frameIndex - 1, wristIndex);
    const end = getJoint(samples, frameIndex, wristIndex);
    if (start && end && continuesPreviousSample(samples, frameIndex)) {
      lines.push(buildLine(start, end, samples.frameSize, PATH_STYLE));
    }
  }
  return [...lines.map((line) => ({ ...line, ...OUTLINE_STYLE })), ...lines];
}

/** False after a change of the tracked person, and after an interval without samples. */
function continuesPreviousSample(samples: SessionSamples, frameIndex: number): boolean {
  return (
    getTrackId(samples, frameIndex - 1) === getTrackId(samples, frameIndex) &&
    getSampleEndMs(samples, frameIndex - 1) === getSampleTimeMs(samples, frameIndex)
  );
}
