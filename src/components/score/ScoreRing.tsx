import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { describeScore, formatScore } from '@/src/format/numbers';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { getScoreColor } from '@/src/theme/score-colors';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { ConcentricRings } from './ConcentricRings';

const RING_SIZES = {
  large: { diameter: 158, strokeWidth: 12, textStyle: textStyles.numberLarge },
  medium: { diameter: 76, strokeWidth: 7, textStyle: textStyles.numberMedium },
  small: { diameter: 44, strokeWidth: 4, textStyle: textStyles.bodyStrong },
} as const;

interface ScoreRingProps {
  score: number | null;
  size: keyof typeof RING_SIZES;
  testID?: string;
}

export function ScoreRing({ score, size, testID }: ScoreRingProps): ReactElement {
  const { diameter, strokeWidth, textStyle } = RING_SIZES[size];
  const color = getScoreColor(score);

  return (
    <ConcentricRings
      rings={[{ color, score }]}
      size={diameter}
      strokeWidth={strokeWidth}
      accessibilityLabel={describeScore('Form score', score)}
      testID={testID}
    >
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyle}>
        {formatScore(score)}
      </Text>
      {size === 'large' && score !== null && (
        <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.maximum}>
          / 100
        </Text>
      )}
    </ConcentricRings>
  );
}

const styles = StyleSheet.create({
  maximum: { ...textStyles.numberSmall, marginTop: -spacing.sm, color: colors.textMuted },
});
