import { projectPoint } from '@/test/fixtures/player/camera';
import type { Vector } from '@/test/fixtures/player/vector';

import { createGradient, fillCapsule, type Sphere, type Viewport } from './drawing';

export type Material = [red: number, green: number, blue: number];

export const SKIN: Material = [200, 138, 100];
export const HAIR: Material = [62, 40, 32];
export const SHIRT: Material = [246, 200, 72];
export const SHORTS: Material = [26, 36, 66];
export const WHITE_FABRIC: Material = [240, 240, 236];

const BRIGHTNESS_PER_METER = 0.42;

/** Returns the colour of `material` at `position`. Darkening with depth separates limbs that overlap. */
export function getColor(material: Material, position: Vector, brightness = 1): string {
  const factor = brightness * Math.min(1.08, 0.95 + BRIGHTNESS_PER_METER * position.z);
  return `rgb(${material.map((channel) => Math.min(255, Math.round(channel * factor))).join(',')})`;
}

/** Fills one capsule between each pair of consecutive `spheres`. */
export function fillLimb(viewport: Viewport, spheres: Sphere[], material: Material): void {
  spheres.slice(1).forEach((end, index) => {
    const start = spheres[index];
    const colors = [getColor(material, start.center), getColor(material, end.center)];
    fillCapsule(viewport, start, end, createGradient(viewport, start.center, end.center, colors));
  });
}

/** Fills a capsule that ends in a straight edge through the centre of `hem`. */
export function fillGarment(viewport: Viewport, [start, hem]: Sphere[], material: Material): void {
  const { context, camera } = viewport;
  const startPoint = projectPoint(camera, start.center);
  const hemPoint = projectPoint(camera, hem.center);
  const angle = Math.atan2(startPoint.y - hemPoint.y, startPoint.x - hemPoint.x);
  context.save();
  context.beginPath();
  context.arc(hemPoint.x, hemPoint.y, camera.height, angle - Math.PI / 2, angle + Math.PI / 2);
  context.clip();
  fillLimb(viewport, [start, hem], material);
  context.restore();
}
