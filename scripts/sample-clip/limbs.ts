import type { Arm } from '@/src/analysis/types';
import type { BodyPose } from '@/test/fixtures/player/body-pose';
import { ANKLE_HEIGHT_M, type Skeleton } from '@/test/fixtures/player/skeleton';
import {
  getDirection,
  getYawAxes,
  interpolateVectors,
  movePoint,
  UP,
  type Vector,
} from '@/test/fixtures/player/vector';

import type { Sphere, Viewport } from './drawing';
import { fillGarment, fillLimb, SHIRT, SHORTS, SKIN, WHITE_FABRIC } from './materials';

/** The radius of a limb or garment at fractions of a bone's length. */
type Profile = [fraction: number, radiusM: number][];

const THIGH: Profile = [
  [0.2, 0.082],
  [0.6, 0.074],
  [1, 0.053],
];
const SHORTS_LEG: Profile = [
  [0, 0.098],
  [0.58, 0.088],
];
const SHIN: Profile = [
  [0, 0.052],
  [0.32, 0.057],
  [0.75, 0.036],
  [1, 0.032],
];
const SOCK: Profile = [
  [1, 0.035],
  [0.7, 0.041],
];
const UPPER_ARM: Profile = [
  [0.1, 0.047],
  [0.55, 0.046],
  [1, 0.037],
];
const SLEEVE: Profile = [
  [0.06, 0.06],
  [0.52, 0.054],
];
const FOREARM: Profile = [
  [0, 0.037],
  [0.28, 0.04],
  [1, 0.025],
];

const SHOE_LENGTH_M = 0.17;

function listSpheres(start: Vector, end: Vector, profile: Profile): Sphere[] {
  return profile.map(([fraction, radiusM]) => ({
    center: interpolateVectors(start, end, fraction),
    radiusM,
  }));
}

/** The toe stays on the ground when the heel rises. */
function drawShoe(viewport: Viewport, ankle: Vector, yawDeg: number, jumpHeightM: number): void {
  const { forward } = getYawAxes(yawDeg);
  const heel = movePoint(movePoint(ankle, forward, -0.02), UP, -0.028);
  const toe = { ...movePoint(ankle, forward, SHOE_LENGTH_M), y: ANKLE_HEIGHT_M + jumpHeightM - 0.034 };
  const foot = [
    { center: toe, radiusM: 0.038 },
    { center: heel, radiusM: 0.044 },
  ];
  const sole = foot.map(({ center, radiusM }) => ({ center: movePoint(center, UP, -0.012), radiusM }));
  fillLimb(viewport, sole, SHORTS);
  fillLimb(viewport, [{ center: ankle, radiusM: 0.043 }, ...foot], WHITE_FABRIC);
}

export function drawLeg(viewport: Viewport, skeleton: Skeleton, pose: BodyPose, side: Arm): void {
  const hip = skeleton[`${side}Hip`];
  const knee = skeleton[`${side}Knee`];
  const ankle = skeleton[`${side}Ankle`];
  fillLimb(viewport, [...listSpheres(hip, knee, THIGH), ...listSpheres(knee, ankle, SHIN)], SKIN);
  fillGarment(viewport, listSpheres(hip, knee, SHORTS_LEG), SHORTS);
  fillGarment(viewport, listSpheres(knee, ankle, SOCK), WHITE_FABRIC);
  // The front foot is planted, and the back foot pivots with the hips.
  drawShoe(
    viewport,
    ankle,
    side === 'left' ? pose.stanceYawDeg + 40 : 0.6 * pose.hipYawDeg - 10,
    pose.jumpHeightM,
  );
}

export function drawUpperArm(viewport: Viewport, shoulder: Vector, elbow: Vector): void {
  fillLimb(viewport, listSpheres(shoulder, elbow, UPPER_ARM), SKIN);
  fillGarment(viewport, listSpheres(shoulder, elbow, SLEEVE), SHIRT);
}

export function drawForearm(viewport: Viewport, elbow: Vector, wrist: Vector): void {
  fillLimb(viewport, [...listSpheres(elbow, wrist, FOREARM), getHand(elbow, wrist)], SKIN);
}

export function getHand(elbow: Vector, wrist: Vector): Sphere {
  return { center: movePoint(wrist, getDirection(elbow, wrist), 0.055), radiusM: 0.038 };
}
