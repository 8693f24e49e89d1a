import type { ReactElement } from 'react';

import {
  COMPARED_COMPONENT_NAMES,
  COMPARED_FRAME_ANGLE_NAMES,
  COMPARED_SWING_ANGLE_NAMES,
  compareSessions,
  type ValueComparison,
} from '@/src/analysis/comparison';
import { COMPONENT_BADGES, KEY_NUMBER_BADGES, METRIC_BADGES } from '@/src/components/score/badges';
import { KEY_NUMBER_LABELS } from '@/src/format/key-numbers';
import { METRIC_LABELS } from '@/src/format/metrics';
import { COMPONENT_LABELS } from '@/src/format/swings';

import { ComparisonTable } from './ComparisonTable';
import { ScoreComparison } from './ScoreComparison';
import type { SessionPair } from './session-pair';

export function ComparisonNumbers({ pair }: { pair: SessionPair }): ReactElement {
  const { score, components, swingAngles, frameAngles } = compareSessions(pair.before, pair.after);
  const componentRows = COMPARED_COMPONENT_NAMES.map((name) => ({
    label: COMPONENT_LABELS[name],
    badge: COMPONENT_BADGES[name],
    values: components[name],
  })).filter(({ values }) => hasAnyValue(values));
  const swingAngleRows = COMPARED_SWING_ANGLE_NAMES.map((name) => ({
    label: KEY_NUMBER_LABELS[name],
    badge: KEY_NUMBER_BADGES[name],
    values: swingAngles[name],
  }));
  const frameAngleRows = COMPARED_FRAME_ANGLE_NAMES.map((name) => ({
    label: METRIC_LABELS[name],
    badge: METRIC_BADGES[name],
    values: frameAngles[name],
  }));

  return (
    <>
      <ScoreComparison score={score} />
      {hasAnyValue(score) && (
        <>
          <ComparisonTable
            title="Score breakdown"
            unit="score"
            rows={componentRows}
            testID="component-table"
          />
          <ComparisonTable
            title="Angles in a typical swing"
            unit="degrees"
            rows={swingAngleRows}
            footnote="A smaller knee angle is a deeper bend."
            testID="swing-angle-table"
          />
        </>
      )}
      <ComparisonTable
        title="Angles across the video"
        unit="degrees"
        rows={frameAngleRows}
        footnote="Lean and rotation show how far, not which way, so you can face left or right. For the fairest match, film both clips from the side."
        testID="frame-angle-table"
      />
    </>
  );
}

function hasAnyValue({ before, after }: ValueComparison): boolean {
  return before !== null || after !== null;
}
