import type { Point, Rect } from '@/src/analysis/joints';

/** The margin on each side, as a fraction of the tallest pose. */
const MARGIN_FRACTION = 0.1;

/**
 * Returns one view box per pose, or null for a pose without points. The boxes have one size, so the poses are
 * drawn at one scale. Each pose is centred horizontally, with its lowest point on a common baseline.
 */
export function computePhaseViewBoxes(poses: readonly (readonly Point[])[]): (Rect | null)[] {
  const allBounds = poses.map(computeBounds);
  const maxWidth = Math.max(...allBounds.map((bounds) => bounds?.width ?? 0));
  const maxHeight = Math.max(...allBounds.map((bounds) => bounds?.height ?? 0));
  const margin = maxHeight * MARGIN_FRACTION;
  const width = maxWidth + 2 * margin;
  const height = maxHeight + 2 * margin;

  return allBounds.map(
    (bounds) =>
      bounds && {
        x: bounds.x + (bounds.width - width) / 2,
        y: bounds.y + bounds.height + margin - height,
        width,
        height,
      },
  );
}

function computeBounds(points: readonly Point[]): Rect | null {
  if (points.length === 0) return null;
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}
