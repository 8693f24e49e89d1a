import type { Rect } from './joints';

export function computeIntersectionOverUnion(first: Rect, second: Rect): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  if (width <= 0 || height <= 0) return 0;
  const intersectionArea = width * height;
  return intersectionArea / (first.width * first.height + second.width * second.height - intersectionArea);
}

export function computeCenterDistance(first: Rect, second: Rect): number {
  return Math.hypot(
    first.x + first.width / 2 - (second.x + second.width / 2),
    first.y + first.height / 2 - (second.y + second.height / 2),
  );
}

export function roundRectToFloat32({ x, y, width, height }: Rect): Rect {
  return { x: Math.fround(x), y: Math.fround(y), width: Math.fround(width), height: Math.fround(height) };
}
