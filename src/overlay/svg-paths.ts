import type { Size } from '@/src/analysis/joints';

import type { CirclePrimitive, DisplayList, LinePrimitive } from './primitives';

/** The attributes of one SVG path, in pixels of the frame. */
export interface SvgPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/**
 * Converts the lines and circles of `displayList`; only export draws the readout's rectangles and text.
 * Consecutive primitives of one style share a path, because each SVG element is a native view.
 */
export function buildSvgPaths(displayList: DisplayList, frameSize: Size): SvgPath[] {
  const paths: SvgPath[] = [];
  for (const primitive of displayList) {
    if (primitive.kind !== 'line' && primitive.kind !== 'circle') continue;
    const path =
      primitive.kind === 'line' ? buildLinePath(primitive, frameSize) : buildCirclePath(primitive, frameSize);
    const previousPath = paths.at(-1);
    if (previousPath && haveSameStyle(previousPath, path)) previousPath.d += path.d;
    else paths.push(path);
  }
  return paths;
}

function buildLinePath(line: LinePrimitive, { width, height }: Size): SvgPath {
  const start = formatPoint(line.x1 * width, line.y1 * height);
  const end = formatPoint(line.x2 * width, line.y2 * height);
  const strokeWidth = line.strokeWidth * Math.min(width, height);
  return { d: `M${start}L${end}`, fill: 'none', stroke: line.color, strokeWidth };
}

/** A path has no circle command, so this draws two semicircular arcs. */
function buildCirclePath(circle: CirclePrimitive, { width, height }: Size): SvgPath {
  const radius = circle.radius * Math.min(width, height);
  const left = formatPoint(circle.x * width - radius, circle.y * height);
  const right = formatPoint(circle.x * width + radius, circle.y * height);
  const arc = `A${formatPoint(radius, radius)} 0 0 0`;
  return { d: `M${left}${arc} ${right}${arc} ${left}Z`, fill: circle.color, stroke: 'none', strokeWidth: 0 };
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

function haveSameStyle(first: SvgPath, second: SvgPath): boolean {
  return (
    first.fill === second.fill && first.stroke === second.stroke && first.strokeWidth === second.strokeWidth
  );
}
