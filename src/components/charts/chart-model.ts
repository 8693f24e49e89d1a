export type Domain = [minimum: number, maximum: number];

export interface ChartSeries {
  /** A `#RRGGBB` colour, unique within its chart. */
  color: string;
  /** One value for each of the chart's `xValues`. NaN marks a missing value. */
  yValues: ArrayLike<number>;
}

/** A shaded interval of the x axis. */
export interface ChartBand {
  startX: number;
  endX: number;
  label: string;
}

export interface TooltipContent {
  x: number;
  title: string;
  /** One entry per series. `y` is null where the value is missing. */
  entries: { color: string; y: number | null; text: string }[];
}

/** Everything that a `LineChart` displays. Every x and y is in data units. */
export interface ChartModel {
  /** In ascending order. */
  xValues: ArrayLike<number>;
  series: ChartSeries[];
  /** In ascending order. */
  bands: ChartBand[];
  xDomain: Domain;
  yDomain: Domain;
  xTicks: number[];
  /** The space in points between each end of `xDomain` and the edge of the plot. */
  xInset: number;
  lineWidth: number;
  /** Default: 1. */
  lineOpacity?: number;
  /** The radius of a dot on every value. When omitted, only isolated values have a dot. */
  dotRadius?: number;
  formatXLabel(x: number): string;
  formatYLabel(y: number): string;
  /** Returns the content for the data point at `x`, which may be outside `xDomain`. */
  getTooltip(x: number): TooltipContent;
}

/** Maps data units to points in the chart's view. */
export interface ChartScale {
  (value: number): number;
  invert(position: number): number;
  range(): number[];
}

export interface ChartScales {
  xScale: ChartScale;
  yScale: ChartScale;
}
