import type { SKRSContext2D } from '@napi-rs/canvas';

import { getPixelsPerMeter, projectPoint, type Camera } from '@/test/fixtures/player/camera';
import type { Vector } from '@/test/fixtures/player/vector';

/** A canvas and the camera that projects 3D points onto it. */
export interface Viewport {
  context: SKRSContext2D;
  camera: Camera;
}

export type Paint = SKRSContext2D['fillStyle'];

/** One object of a frame. Objects are drawn from far to near, by the depth of `position`. */
export interface Drawable {
  position: Vector;
  draw(): void;
}

export interface Sphere {
  center: Vector;
  radiusM: number;
}

/** Returns a linear gradient with `colors` evenly spaced from `start` to `end`. */
export function createGradient(
  { context, camera }: Viewport,
  start: Vector,
  end: Vector,
  colors: string[],
): Paint {
  const startPoint = projectPoint(camera, start);
  const endPoint = projectPoint(camera, end);
  const gradient = context.createLinearGradient(startPoint.x, startPoint.y, endPoint.x, endPoint.y);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function tracePath({ context, camera }: Viewport, points: Vector[]): void {
  context.beginPath();
  for (const point of points) {
    const { x, y } = projectPoint(camera, point);
    context.lineTo(x, y);
  }
}

export function fillPolygon(viewport: Viewport, points: Vector[], paint: Paint): void {
  tracePath(viewport, points);
  viewport.context.fillStyle = paint;
  viewport.context.fill();
}

/** `widthM` is the line width at the depth of the first point. */
export function strokePolyline(viewport: Viewport, points: Vector[], widthM: number, paint: Paint): void {
  const { context, camera } = viewport;
  tracePath(viewport, points);
  context.lineWidth = widthM * getPixelsPerMeter(camera, points[0]);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.strokeStyle = paint;
  context.stroke();
}

/** Fills the outline of two spheres and of the cone that joins them. */
export function fillCapsule({ context, camera }: Viewport, start: Sphere, end: Sphere, paint: Paint): void {
  const [first, second] = [start, end].map(({ center, radiusM }) => ({
    ...projectPoint(camera, center),
    radius: radiusM * getPixelsPerMeter(camera, center),
  }));
  const normalAngle = Math.atan2(second.y - first.y, second.x - first.x) + Math.PI / 2;
  context.beginPath();
  context.arc(first.x, first.y, first.radius, normalAngle, normalAngle + Math.PI);
  context.arc(second.x, second.y, second.radius, normalAngle - Math.PI, normalAngle);
  context.fillStyle = paint;
  context.fill();
}

export function fillSphere(viewport: Viewport, center: Vector, radiusM: number, paint: Paint): void {
  fillCapsule(viewport, { center, radiusM }, { center, radiusM }, paint);
}

/** Returns the values from `start` to `end` inclusive, `step` apart. */
export function listSteps(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.round((end - start) / step) + 1 }, (_, index) => start + index * step);
}
