import { createCanvas, type Canvas } from '@napi-rs/canvas';

import { ARMS } from '@/src/analysis/types';
import type { BodyPose } from '@/test/fixtures/player/body-pose';
import { getDepth } from '@/test/fixtures/player/camera';
import type { Scene } from '@/test/fixtures/player/scene';
import type { Skeleton } from '@/test/fixtures/player/skeleton';
import { interpolateVectors } from '@/test/fixtures/player/vector';

import { drawBackdrop } from './backdrop';
import { BALL_RADIUS_M, drawBall, listBalls } from './ball';
import { drawCourt } from './court';
import type { Drawable, Viewport } from './drawing';
import { drawHead } from './head';
import { drawForearm, drawLeg, drawUpperArm } from './limbs';
import { drawRacket, getRacket } from './racket';
import { drawShadows } from './shadow';
import { drawTorso } from './torso';

function drawFarToNear({ camera }: Viewport, drawables: Drawable[]): void {
  [...drawables]
    .sort((a, b) => getDepth(camera, b.position) - getDepth(camera, a.position))
    .forEach((drawable) => drawable.draw());
}

function drawBody(viewport: Viewport, skeleton: Skeleton, pose: BodyPose): void {
  drawFarToNear(
    viewport,
    ARMS.map((side) => ({
      position: skeleton[`${side}Knee`],
      draw: () => drawLeg(viewport, skeleton, pose, side),
    })),
  );
  drawTorso(viewport, skeleton, pose);
  drawHead(viewport, skeleton);
}

function listArmDrawables(viewport: Viewport, skeleton: Skeleton): Drawable[] {
  return ARMS.flatMap((arm) => {
    const shoulder = skeleton[`${arm}Shoulder`];
    const elbow = skeleton[`${arm}Elbow`];
    const wrist = skeleton[`${arm}Wrist`];
    return [
      {
        position: interpolateVectors(shoulder, elbow, 0.5),
        draw: () => drawUpperArm(viewport, shoulder, elbow),
      },
      { position: interpolateVectors(elbow, wrist, 0.5), draw: () => drawForearm(viewport, elbow, wrist) },
    ];
  });
}

/** Returns a function that renders a right-hander's `scene` at a time. Every call reuses one canvas. */
export function createFrameRenderer(scene: Scene, contactTimesMs: number[]): (timeMs: number) => Canvas {
  const { camera } = scene;
  const canvas = createCanvas(camera.width, camera.height);
  const viewport = { context: canvas.getContext('2d'), camera };
  drawBackdrop(viewport);
  drawCourt(viewport);
  const background = viewport.context.getImageData(0, 0, camera.width, camera.height);

  return (timeMs) => {
    const pose = scene.getPose(timeMs);
    const skeleton = scene.getSkeleton(timeMs);
    const racket = getRacket(skeleton, pose);
    const balls = listBalls(scene, contactTimesMs, timeMs);

    viewport.context.putImageData(background, 0, 0);
    drawShadows(
      viewport,
      skeleton,
      balls.map((ball) => ({ center: ball.position, radiusM: BALL_RADIUS_M })),
    );
    drawFarToNear(viewport, [
      { position: skeleton.neck, draw: () => drawBody(viewport, skeleton, pose) },
      ...listArmDrawables(viewport, skeleton),
      { position: racket.headCenter, draw: () => drawRacket(viewport, racket) },
      ...balls.map((ball) => ({ position: ball.position, draw: () => drawBall(viewport, ball) })),
    ]);
    return canvas;
  };
}
