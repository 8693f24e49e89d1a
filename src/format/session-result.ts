import type { SessionSummary } from '@/src/analysis/types';

import { formatGradedCount } from './swings';
import { VIDEO_SPEED_NEEDED_LABEL } from './video-speed';

/** Returns the graded count, or the reason why there is nothing to count. */
export function formatSessionResult(summary: SessionSummary): string {
  if (summary.slowMotionSuspected) return VIDEO_SPEED_NEEDED_LABEL;
  return summary.swingCount === 0 ? 'No swings found' : formatGradedCount(summary);
}
