import { DashPathEffect, Rect, useFont } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { CartesianChart } from 'victory-native';

import { applyOpacity, colors } from '@/src/theme/colors';
import { fontAssets } from '@/src/theme/font-assets';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import type { ChartModel, ChartScales } from './chart-model';
import { SeriesLine } from './SeriesLine';

const Y_TICK_COUNT = 5;
const BAND_COLOR = applyOpacity(colors.primary, 0.1);
/** The top padding holds the bands' labels. */
const PLOT_PADDING = { top: 20, right: spacing.md };

interface ChartCanvasProps {
  model: ChartModel;
  onScalesChange: (scales: ChartScales) => void;
}

/** Memoized because `CartesianChart` can report new scales on every render, which re-renders the parent. */
export const ChartCanvas = memo(function ChartCanvas({
  model,
  onScalesChange,
}: ChartCanvasProps): ReactElement {
  const { xDomain, yDomain, xTicks, xInset, formatXLabel, formatYLabel } = model;
  const { fontFamily, fontSize } = textStyles.caption;
  const { fontScale } = useWindowDimensions();
  const font = useFont(fontAssets[fontFamily], fontSize * Math.min(fontScale, MAX_COMPACT_FONT_SCALE));
  const axisStyle = {
    font,
    labelColor: colors.textMuted,
    labelOffset: 6,
    lineColor: colors.outline,
    lineWidth: 1,
    linePathEffect: <DashPathEffect intervals={[4, 5]} />,
  };
  // Each series is downsampled to its own x values, so `data` only spans the domains.
  const domainCorners = xDomain.map((x, index) => ({ x, y: yDomain[index] }));

  return (
    <CartesianChart
      data={domainCorners}
      xKey="x"
      yKeys={['y']}
      domain={{ x: xDomain, y: yDomain }}
      domainPadding={{ left: xInset, right: xInset }}
      padding={PLOT_PADDING}
      xAxis={{
        ...axisStyle,
        tickValues: xTicks,
        tickCount: xTicks.length,
        formatXLabel,
      }}
      yAxis={[{ ...axisStyle, tickCount: Y_TICK_COUNT, formatYLabel }]}
      onScaleChange={(xScale, yScale) => onScalesChange({ xScale, yScale })}
      // Unlike the children, this layer is not clipped, so a dot or peak on the plot's edge is drawn whole.
      renderOutside={({ xScale, yScale, chartBounds }) =>
        model.series.map((series) => (
          <SeriesLine
            key={series.color}
            model={model}
            series={series}
            bounds={chartBounds}
            xScale={xScale}
            yScale={yScale}
          />
        ))
      }
    >
      {({ xScale, chartBounds }) =>
        model.bands.map(({ startX, endX, label }) => (
          <Rect
            key={label}
            x={xScale(startX)}
            y={chartBounds.top}
            width={xScale(endX) - xScale(startX)}
            height={chartBounds.bottom - chartBounds.top}
            color={BAND_COLOR}
          />
        ))
      }
    </CartesianChart>
  );
});
