import type { ReactElement } from 'react';

import { FOCUS_THRESHOLD, STRENGTH_THRESHOLD } from '@/src/analysis/coaching';
import { MIN_TRACKED_FRACTION } from '@/src/analysis/scoring/grade-swing';
import { IconRowList } from '@/src/components/ui/IconRowList';
import { Panel } from '@/src/components/ui/Panel';
import { formatPercentage } from '@/src/format/numbers';
import { colors } from '@/src/theme/colors';

const SCORING_RULES = [
  {
    icon: 'speedometer',
    title: 'One standard for everyone',
    description: "Each swing scores 0 to 100. A session's form score is the middle one of its graded swings.",
  },
  {
    icon: 'school',
    title: 'Coaching follows the scores',
    description: `A part that scores ${STRENGTH_THRESHOLD} or more is a strength. Below ${FOCUS_THRESHOLD}, it's one to focus on.`,
  },
  {
    icon: 'eye',
    title: 'We grade only what we can see',
    description: `Your body must be tracked for ${formatPercentage(MIN_TRACKED_FRACTION)} of a swing. We don't see the ball, the racket or the court.`,
  },
] as const;

export function ScoringRulesPanel(): ReactElement {
  return (
    <Panel color={colors.primary}>
      <IconRowList rows={SCORING_RULES} />
    </Panel>
  );
}
