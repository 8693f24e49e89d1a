import type { BodyPose } from '@/test/fixtures/player/body-pose';
import type { Skeleton } from '@/test/fixtures/player/skeleton';
import {
  getCrossProduct,
  getYawAxes,
  movePoint,
  normalizeVector,
  type Vector,
} from '@/test/fixtures/player/vector';

import { fillPolygon, fillSphere, listSteps, strokePolyline, type Sphere, type Viewport } from './drawing';
import { getHand } from './limbs';
import { getColor, SKIN } from './materials';

export interface Racket {
  hand: Sphere;
  headCenter: Vector;
  lengthAxis: Vector;
  widthAxis: Vector;
}

const HAND_TO_HEAD_CENTER_M = 0.44;
const HEAD_HALF_LENGTH_M = 0.17;
const HEAD_HALF_WIDTH_M = 0.13;
const FRAME_COLOR = '#FF5722';
const GRIP_COLOR = '#1C1F2A';

/** Returns the racket in the right hand. Its strings face the same way as the chest. */
export function getRacket(skeleton: Skeleton, pose: BodyPose): Racket {
  const hand = getHand(skeleton.rightElbow, skeleton.rightWrist);
  const lengthAxis = normalizeVector(pose.racketDirection);
  return {
    hand,
    headCenter: movePoint(hand.center, lengthAxis, HAND_TO_HEAD_CENTER_M),
    lengthAxis,
    widthAxis: normalizeVector(getCrossProduct(lengthAxis, getYawAxes(pose.shoulderYawDeg).forward)),
  };
}

export function drawRacket(viewport: Viewport, { hand, headCenter, lengthAxis, widthAxis }: Racket): void {
  // The head is the unit circle in these coordinates.
  const getHeadPoint = (along: number, across: number): Vector =>
    movePoint(
      movePoint(headCenter, lengthAxis, along * HEAD_HALF_LENGTH_M),
      widthAxis,
      across * HEAD_HALF_WIDTH_M,
    );
  const rim = listSteps(0, 2 * Math.PI, Math.PI / 20).map((angle) =>
    getHeadPoint(Math.cos(angle), Math.sin(angle)),
  );
  const throat = movePoint(hand.center, lengthAxis, 0.14);

  fillPolygon(viewport, rim, '#FFFFFF1C');
  for (const offset of listSteps(-0.8, 0.8, 0.2)) {
    const halfChord = Math.sqrt(1 - offset ** 2);
    strokePolyline(
      viewport,
      [getHeadPoint(offset, -halfChord), getHeadPoint(offset, halfChord)],
      0.003,
      '#FFFFFF99',
    );
    strokePolyline(
      viewport,
      [getHeadPoint(-halfChord, offset), getHeadPoint(halfChord, offset)],
      0.003,
      '#FFFFFF99',
    );
  }
  strokePolyline(viewport, rim, 0.019, FRAME_COLOR);
  strokePolyline(viewport, [getHeadPoint(-0.87, -0.5), throat, getHeadPoint(-0.87, 0.5)], 0.016, FRAME_COLOR);
  strokePolyline(viewport, [movePoint(hand.center, lengthAxis, -0.06), throat], 0.03, GRIP_COLOR);
  fillSphere(viewport, hand.center, hand.radiusM, getColor(SKIN, hand.center));
}
