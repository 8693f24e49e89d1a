import { SCORING_VERSION } from '@/src/analysis/analyze-samples';
import { createFakeServices } from '@/test/fakes/fake-services';
import { storeDailySessions } from '@/test/support/store-daily-sessions';

import { selectTrendPoints } from './trend-points';

test('omits a score from an earlier scoringVersion', async () => {
  const [olderSession, newerSession] = await storeDailySessions(createFakeServices(), [50, 60]);

  const points = selectTrendPoints([newerSession, { ...olderSession, scoringVersion: SCORING_VERSION - 1 }]);

  expect(points).toEqual([{ createdAt: newerSession.createdAt, score: 60 }]);
});
