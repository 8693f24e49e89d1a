import type { JointName } from '@/src/analysis/joints';
import { getPixelsPerMeter, projectPoint } from '@/test/fixtures/player/camera';
import type { Skeleton } from '@/test/fixtures/player/skeleton';
import { createVector, interpolateVectors, movePoint } from '@/test/fixtures/player/vector';

import { listSteps, type Sphere, type Viewport } from './drawing';

/** Scaled so that a point at height `y` casts its shadow at `point + y * LIGHT_DIRECTION`. */
const LIGHT_DIRECTION = createVector(-0.7, -1, -0.2);
/** Apparent height of a circle on the ground, relative to its width. */
const GROUND_FORESHORTENING = 0.3;
const SHADOW_BONES: [start: JointName, end: JointName, radiusM: number][] = [
  ['root', 'neck', 0.18],
  ['neck', 'nose', 0.1],
  ['leftHip', 'leftKnee', 0.1],
  ['leftKnee', 'leftAnkle', 0.09],
  ['rightHip', 'rightKnee', 0.1],
  ['rightKnee', 'rightAnkle', 0.09],
  ['leftShoulder', 'leftWrist', 0.05],
  ['rightShoulder', 'rightWrist', 0.05],
];

/** Draws the shadows that the player and `otherSpheres` cast on the ground. */
export function drawShadows({ context, camera }: Viewport, skeleton: Skeleton, otherSpheres: Sphere[]): void {
  const playerSpheres = SHADOW_BONES.flatMap(([start, end, radiusM]) =>
    listSteps(0, 1, 0.1).map((fraction) => ({
      center: interpolateVectors(skeleton[start], skeleton[end], fraction),
      radiusM,
    })),
  );

  context.beginPath();
  for (const { center, radiusM } of [...playerSpheres, ...otherSpheres]) {
    const groundPoint = movePoint(center, LIGHT_DIRECTION, center.y);
    const { x, y } = projectPoint(camera, groundPoint);
    const radius = radiusM * getPixelsPerMeter(camera, groundPoint);
    context.moveTo(x + radius, y);
    context.ellipse(x, y, radius, radius * GROUND_FORESHORTENING, 0, 0, 2 * Math.PI);
  }
  context.fillStyle = '#0A183866';
  context.filter = 'blur(3px)';
  context.fill();
  context.filter = 'none';
}
