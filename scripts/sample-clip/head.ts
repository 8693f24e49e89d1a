import type { Skeleton } from '@/test/fixtures/player/skeleton';
import { getDirection, interpolateVectors, movePoint, UP, type Vector } from '@/test/fixtures/player/vector';

import { fillSphere, strokePolyline, type Sphere, type Viewport } from './drawing';
import { fillGarment, fillLimb, getColor, HAIR, SKIN, WHITE_FABRIC } from './materials';

/** Draws the neck, head and cap, as seen from the player's right. */
export function drawHead(viewport: Viewport, skeleton: Skeleton): void {
  const { neck, nose, leftEar, rightEar, rightEye } = skeleton;
  const center = interpolateVectors(leftEar, rightEar, 0.5);
  const forward = getDirection(center, { ...nose, y: center.y });
  const getPoint = (forwardM: number, upM: number): Vector =>
    movePoint(movePoint(center, forward, forwardM), UP, upM);
  const getSphere = (forwardM: number, upM: number, radiusM: number): Sphere => ({
    center: getPoint(forwardM, upM),
    radiusM,
  });

  const neckBase = movePoint(neck, UP, 0.075);
  fillSphere(viewport, movePoint(neckBase, UP, -0.008), 0.053, getColor(WHITE_FABRIC, neck));
  strokePolyline(viewport, [neckBase, getPoint(-0.005, -0.04)], 0.088, getColor(SKIN, neck, 0.86));
  fillLimb(viewport, [getSphere(0, 0.02, 0.092), getSphere(-0.02, -0.02, 0.056)], HAIR);
  fillLimb(
    viewport,
    [getSphere(0.034, 0.01, 0.066), getSphere(0.03, -0.03, 0.064), getSphere(0.058, -0.07, 0.034)],
    SKIN,
  );
  fillLimb(viewport, [getSphere(0.088, 0.012, 0.01), { center: nose, radiusM: 0.013 }], SKIN);
  fillSphere(viewport, movePoint(rightEar, UP, -0.018), 0.019, getColor(SKIN, center, 0.92));
  fillSphere(viewport, movePoint(rightEye, UP, -0.008), 0.008, getColor(HAIR, center));
  fillGarment(viewport, [getSphere(0.004, 0.038, 0.096), getSphere(0.005, 0.032, 0.096)], WHITE_FABRIC);
  fillLimb(viewport, [getSphere(0.07, 0.052, 0.014), getSphere(0.185, 0.04, 0.007)], WHITE_FABRIC);
}
