import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import type { TrendPoint } from '@/src/components/charts/trend-model';
import type { Session } from '@/src/storage/session-schema';

/**
 * Returns one point per scored session, oldest first. `sessions` is newest first. A score from another
 * `scoringVersion` is not comparable, so its session is omitted until it has been re-graded.
 */
export function selectTrendPoints(sessions: readonly Session[]): TrendPoint[] {
  return sessions
    .filter(({ status, scoringVersion }) => status === 'ready' && scoringVersion === SCORING_VERSION)
    .flatMap(({ createdAt, medianScore }) =>
      medianScore === null ? [] : [{ createdAt, score: medianScore }],
    )
    .reverse();
}
