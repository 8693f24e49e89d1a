import type { BodyPose } from '@/test/fixtures/player/body-pose';
import type { Skeleton } from '@/test/fixtures/player/skeleton';
import {
  createVector,
  getDirection,
  getYawAxes,
  interpolateVectors,
  movePoint,
  UP,
  type Vector,
} from '@/test/fixtures/player/vector';

import { createGradient, fillCapsule, fillPolygon, strokePolyline, type Viewport } from './drawing';
import { fillLimb, getColor, SHIRT, SHORTS } from './materials';

/** Elliptical cross-sections of the shirt. `fraction` is 0 at the mid-hip and 1 at the neck. */
const SHIRT_SECTIONS = [
  { fraction: 0.1, halfWidthM: 0.185, halfDepthM: 0.105 },
  { fraction: 0.25, halfWidthM: 0.162, halfDepthM: 0.1 },
  { fraction: 0.4, halfWidthM: 0.154, halfDepthM: 0.1 },
  { fraction: 0.55, halfWidthM: 0.16, halfDepthM: 0.107 },
  { fraction: 0.7, halfWidthM: 0.172, halfDepthM: 0.113 },
  { fraction: 0.85, halfWidthM: 0.18, halfDepthM: 0.108 },
  { fraction: 0.97, halfWidthM: 0.18, halfDepthM: 0.09 },
  { fraction: 1.06, halfWidthM: 0.15, halfDepthM: 0.065 },
  { fraction: 1.12, halfWidthM: 0.06, halfDepthM: 0.045 },
];

/** Returns the shirt's silhouette from hem to collar. `sign` is -1 for the left edge of the image and 1 for the right. */
function listShirtEdge({ root, neck }: Skeleton, pose: BodyPose, sign: number): Vector[] {
  const spine = getDirection(root, neck);
  return SHIRT_SECTIONS.map(({ fraction, halfWidthM, halfDepthM }) => {
    const { forward, right } = getYawAxes(pose.hipYawDeg + fraction * (pose.shoulderYawDeg - pose.hipYawDeg));
    const halfExtentM = Math.hypot(halfWidthM * right.x, halfDepthM * forward.x);
    return movePoint(
      interpolateVectors(root, neck, fraction),
      createVector(spine.y, -spine.x, 0),
      sign * halfExtentM,
    );
  });
}

export function drawTorso(viewport: Viewport, skeleton: Skeleton, pose: BodyPose): void {
  const { leftHip, rightHip, leftShoulder, rightShoulder, neck, root } = skeleton;
  fillLimb(
    viewport,
    [leftHip, movePoint(root, UP, -0.025), rightHip].map((center) => ({ center, radiusM: 0.1 })),
    SHORTS,
  );

  const leftEdge = listShirtEdge(skeleton, pose, -1);
  const rightEdge = listShirtEdge(skeleton, pose, 1);
  const paint = createGradient(viewport, leftEdge[0], rightEdge[0], [
    getColor(SHIRT, neck, 0.84),
    getColor(SHIRT, neck, 1.04),
  ]);
  const outline = [...leftEdge, ...rightEdge.reverse(), leftEdge[0]];
  fillPolygon(viewport, outline, paint);
  strokePolyline(viewport, outline, 0.024, paint);
  fillCapsule(
    viewport,
    { center: leftShoulder, radiusM: 0.05 },
    { center: rightShoulder, radiusM: 0.05 },
    paint,
  );
}
