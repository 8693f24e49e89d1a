import { LinearGradient, vec } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { Area, Line, Scatter, type ChartBounds, type PointsArray } from 'victory-native';

import { applyOpacity } from '@/src/theme/colors';

import type { ChartModel, ChartScales, ChartSeries } from './chart-model';
import { downsampleSeries, findIsolatedPoints, type ChartPoint } from './downsample';

/** Divided between the series of a chart, because their areas overlap. */
const AREA_OPACITY = 0.3;
const ISOLATED_DOT_RADIUS = 2;

interface SeriesLineProps extends ChartScales {
  model: ChartModel;
  series: ChartSeries;
  bounds: ChartBounds;
}

/** The area, line and dots of one series. Memoized because `CartesianChart` re-renders on any context change. */
export const SeriesLine = memo(function SeriesLine({
  model,
  series,
  bounds,
  xScale,
  yScale,
}: SeriesLineProps): ReactElement {
  const { xValues, lineWidth, lineOpacity = 1, dotRadius } = model;
  const { color, yValues } = series;
  const pixelCount = Math.floor(bounds.right - bounds.left);
  const points = useMemo(
    () => downsampleSeries(xValues, yValues, pixelCount),
    [xValues, yValues, pixelCount],
  );
  const dots = dotRadius === undefined ? findIsolatedPoints(points) : points;

  function projectPoint({ x, y }: ChartPoint): PointsArray[number] {
    return { x: xScale(x), xValue: x, y: y === null ? null : yScale(y), yValue: y };
  }
  const linePoints = points.map(projectPoint);

  return (
    <>
      <Area points={linePoints} y0={bounds.bottom}>
        <LinearGradient
          start={vec(0, bounds.top)}
          end={vec(0, bounds.bottom)}
          colors={[applyOpacity(color, AREA_OPACITY / model.series.length), applyOpacity(color, 0)]}
        />
      </Area>
      <Line
        points={linePoints}
        color={color}
        opacity={lineOpacity}
        strokeWidth={lineWidth}
        strokeCap="round"
        strokeJoin="round"
      />
      <Scatter
        points={dots.map(projectPoint)}
        color={color}
        radius={dotRadius ?? ISOLATED_DOT_RADIUS}
        style="fill"
      />
    </>
  );
});
