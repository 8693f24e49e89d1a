import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import type { ChartScales, TooltipContent } from './chart-model';

const MARKER_SIZE = 14;

interface ChartTooltipProps extends ChartScales {
  content: TooltipContent;
}

/** A cursor with a marker on each line. The values appear on the side of the cursor that has more space. */
export function ChartTooltip({ content, xScale, yScale }: ChartTooltipProps): ReactElement {
  const cursorX = xScale(content.x);
  const [, plotRight] = xScale.range();
  const [plotTop, plotBottom] = yScale.range();
  const sideStyle: ViewStyle =
    cursorX < plotRight / 2
      ? { left: cursorX + spacing.md, right: 0, alignItems: 'flex-start' }
      : { left: 0, width: cursorX - spacing.md, alignItems: 'flex-end' };

  return (
    <View style={styles.overlay} testID="chart-tooltip">
      <View style={[styles.cursor, { left: cursorX, top: plotTop, height: plotBottom - plotTop }]} />
      {content.entries.map(
        ({ color, y }) =>
          y !== null && (
            <View
              key={color}
              style={[styles.marker, { left: cursorX, top: yScale(y), backgroundColor: color }]}
            />
          ),
      )}
      <View style={[styles.side, sideStyle, { top: plotTop }]}>
        <View style={styles.box}>
          <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.caption}>
            {content.title}
          </Text>
          {content.entries.map(({ color, text }) => (
            <View key={color} style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.value}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.textMuted },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
  },
  side: { position: 'absolute' },
  box: {
    maxWidth: '100%',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.panel,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  value: { ...textStyles.bodyStrong, flexShrink: 1 },
});
