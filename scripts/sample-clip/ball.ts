import type { Scene } from '@/test/fixtures/player/scene';
import { createVector, movePoint, UP, type Vector } from '@/test/fixtures/player/vector';

import { createGradient, fillCapsule, fillSphere, type Viewport } from './drawing';
import { getRacket } from './racket';

export interface Ball {
  position: Vector;
  /** The position at the start of the motion blur. */
  previousPosition: Vector;
}

export const BALL_RADIUS_M = 0.033;
const BALL_COLOR = '#E3F53B';
const GRAVITY_M_PER_SEC2 = 9.81;
const BOUNCE_TO_CONTACT_SEC = 0.5;
const INCOMING_VELOCITY = createVector(-6, -5.5, 0);
const REBOUND_SPEED_M_PER_SEC = 3.6;
const OUTGOING_VELOCITY = createVector(13, 3.6, -2);
const MOTION_BLUR_SEC = 0.03;
/** The ball is outside the frame at more than this time from the contact. */
const VISIBLE_DURATION_MS = 1000;

function getBallisticPosition(origin: Vector, velocity: Vector, timeSec: number): Vector {
  return movePoint(movePoint(origin, velocity, timeSec), UP, (-GRAVITY_M_PER_SEC2 * timeSec ** 2) / 2);
}

/** The ball bounces once, and is at `contact` when `timeSec` is 0. */
function getBallPosition(contact: Vector, timeSec: number): Vector {
  if (timeSec >= 0) return getBallisticPosition(contact, OUTGOING_VELOCITY, timeSec);

  const bounce = createVector(
    contact.x + REBOUND_SPEED_M_PER_SEC * BOUNCE_TO_CONTACT_SEC,
    BALL_RADIUS_M,
    contact.z,
  );
  const upwardSpeed =
    (contact.y - bounce.y) / BOUNCE_TO_CONTACT_SEC + (GRAVITY_M_PER_SEC2 * BOUNCE_TO_CONTACT_SEC) / 2;
  const sinceBounceSec = timeSec + BOUNCE_TO_CONTACT_SEC;
  const velocity =
    sinceBounceSec < 0 ? INCOMING_VELOCITY : createVector(-REBOUND_SPEED_M_PER_SEC, upwardSpeed, 0);
  return getBallisticPosition(bounce, velocity, sinceBounceSec);
}

/** Returns the balls in flight at `timeMs`. Each meets the racket at one of `contactTimesMs`. */
export function listBalls(scene: Scene, contactTimesMs: number[], timeMs: number): Ball[] {
  return contactTimesMs
    .filter((contactMs) => Math.abs(timeMs - contactMs) < VISIBLE_DURATION_MS)
    .map((contactMs) => {
      const { headCenter } = getRacket(scene.getSkeleton(contactMs), scene.getPose(contactMs));
      const timeSec = (timeMs - contactMs) / 1000;
      return {
        position: getBallPosition(headCenter, timeSec),
        previousPosition: getBallPosition(headCenter, timeSec - MOTION_BLUR_SEC),
      };
    });
}

export function drawBall(viewport: Viewport, { position, previousPosition }: Ball): void {
  fillCapsule(
    viewport,
    { center: previousPosition, radiusM: BALL_RADIUS_M / 2 },
    { center: position, radiusM: BALL_RADIUS_M },
    createGradient(viewport, previousPosition, position, [`${BALL_COLOR}00`, `${BALL_COLOR}88`]),
  );
  fillSphere(viewport, position, BALL_RADIUS_M, BALL_COLOR);
}
