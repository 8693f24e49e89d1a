import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { ComponentScores } from '@/src/analysis/types';
import { describeScore, formatScore } from '@/src/format/numbers';
import { COMPONENT_LABELS } from '@/src/format/swings';
import { componentColors } from '@/src/theme/score-colors';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { ConcentricRings } from './ConcentricRings';

/** Outermost first. */
const RING_COMPONENT_NAMES = ['turn', 'legDrive', 'bodyLed', 'handSpeed'] as const;

interface ComponentRingsProps {
  score: number | null;
  components: ComponentScores;
  testID?: string;
}

export function ComponentRings({ score, components, testID }: ComponentRingsProps): ReactElement {
  const accessibilityLabel = [
    describeScore('Form score', score),
    ...RING_COMPONENT_NAMES.map((name) => describeScore(COMPONENT_LABELS[name], components[name])),
  ].join('. ');

  return (
    <ConcentricRings
      rings={RING_COMPONENT_NAMES.map((name) => ({ color: componentColors[name], score: components[name] }))}
      size={156}
      strokeWidth={9}
      accessibilityLabel={accessibilityLabel}
      testID={testID}
    >
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.numberMedium}>
        {formatScore(score)}
      </Text>
    </ConcentricRings>
  );
}
