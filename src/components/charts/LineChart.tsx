import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { colors } from '@/src/theme/colors';
import { fontFamilies, MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { layoutBandLabels } from './band-labels';
import type { ChartModel, ChartScales } from './chart-model';
import { ChartCanvas } from './ChartCanvas';
import { ChartTooltip } from './ChartTooltip';
import { useTouchPosition } from './use-touch-position';

interface LineChartProps {
  /** Memoize it: a new object redraws the canvas. */
  model: ChartModel;
  height: number;
  accessibilityLabel: string;
  testID: string;
}

/** Fills the width of its container. A tap or a horizontal drag shows a tooltip. */
export function LineChart({ model, height, accessibilityLabel, testID }: LineChartProps): ReactElement {
  const [scales, setScales] = useState<ChartScales | null>(null);
  const { gesture, touchX } = useTouchPosition(testID);
  const bandLabels = scales ? layoutBandLabels(model.bands, scales.xScale) : [];

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={{ height }} testID={testID}>
      <ChartCanvas model={model} onScalesChange={setScales} />
      {bandLabels.map(({ text, left, width }) => (
        <Text
          key={text}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.bandLabel, { left, width }]}
          testID="band-label"
        >
          {text}
        </Text>
      ))}
      {scales && touchX !== null && (
        <ChartTooltip {...scales} content={model.getTooltip(scales.xScale.invert(touchX))} />
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  bandLabel: {
    ...textStyles.caption,
    position: 'absolute',
    top: 0,
    fontFamily: fontFamilies.extraBold,
    color: colors.primaryLight,
    textAlign: 'center',
  },
});
