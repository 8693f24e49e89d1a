import type { SessionSummary } from '@/src/analysis/types';

import { formatGradedCount } from './swings';
import { VIDEO_SPEED_NEEDED_LABEL } from './video-speed';

type SessionCounts = SessionSummary & { excludedSwingCount: number };

export const NO_SWINGS_FOUND_LABEL = 'No swings found';
export const ALL_SWINGS_EXCLUDED_LABEL = 'No swings counted';

export function areAllSwingsExcluded({ swingCount, excludedSwingCount }: SessionCounts): boolean {
  return swingCount === 0 && excludedSwingCount > 0;
}

/** Returns the graded count, or the reason why there is nothing to count. */
export function formatSessionResult(summary: SessionCounts): string {
  if (summary.slowMotionSuspected) return VIDEO_SPEED_NEEDED_LABEL;
  if (areAllSwingsExcluded(summary)) return ALL_SWINGS_EXCLUDED_LABEL;
  return summary.swingCount === 0 ? NO_SWINGS_FOUND_LABEL : formatGradedCount(summary);
}
