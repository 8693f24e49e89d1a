import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

interface SeriesSummaryProps {
  /** The colour of the series' line, shown as its legend. */
  color: string;
  label: string;
  value: string;
  unit: string;
  statistics: { label: string; value: string }[];
  /** `column` suits a summary that shares its row with another. */
  direction: 'row' | 'column';
  accessibilityLabel: string;
}

export function SeriesSummary({
  color,
  label,
  value,
  unit,
  statistics,
  direction,
  accessibilityLabel,
}: SeriesSummaryProps): ReactElement {
  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles[direction]}>
      <View>
        <View style={styles.legend}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text style={styles.label}>{label}</Text>
        </View>
        <Text
          adjustsFontSizeToFit
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
          {unit !== '' && <Text style={styles.unit}> {unit}</Text>}
        </Text>
      </View>
      <View style={styles.statistics}>
        {statistics.map((statistic, index) => (
          <View key={statistic.label} style={index > 0 && styles.separator}>
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.numberSmall}>
              {statistic.value}
            </Text>
            <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.caption}>
              {statistic.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  column: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 4, borderRadius: radii.pill },
  label: { ...textStyles.label, flexShrink: 1 },
  value: { ...textStyles.numberLarge, fontVariant: ['proportional-nums'], letterSpacing: -1 },
  unit: { ...textStyles.cardTitle, letterSpacing: 0, color: colors.textMuted },
  statistics: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  separator: { paddingLeft: spacing.md, borderLeftWidth: 1, borderColor: colors.outline },
});
