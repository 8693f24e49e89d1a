import { createVector } from '@/test/fixtures/player/vector';
import { createUniformGenerator } from '@/test/fixtures/random';

import { createGradient, fillPolygon, fillSphere, listSteps, strokePolyline, type Viewport } from './drawing';

export const FENCE_Z_M = -13;
const FENCE_HALF_LENGTH_M = 12;
const FENCE_HEIGHT_M = 3.2;
const WINDSCREEN_HEIGHT_M = 1.9;
const FENCE_COLOR = '#16302F';
const SKY_Z_M = -96;
const SKY_COLORS = ['#FFE2B0', '#FFD2A0', '#F5B9A4', '#B7A9CC', '#7C9BD2'];
const CLOUDS = [
  { x: -44, y: 27, lengthM: 20 },
  { x: -33, y: 25, lengthM: 16 },
  { x: 10, y: 31, lengthM: 14 },
  { x: 34, y: 22, lengthM: 22 },
  { x: 27, y: 20.4, lengthM: 15 },
];
const TREE_ROWS = [
  { z: -44, heightM: 8, color: '#A3A493' },
  { z: -32, heightM: 5.6, color: '#6C8873' },
  { z: -23, heightM: 3.8, color: '#416B58' },
];

/** Fills a vertical plane from the ground to `heightM`, with `colors` from bottom to top. */
function fillWall(viewport: Viewport, z: number, heightM: number, colors: string[]): void {
  const halfLengthM = 100;
  const corners = [
    createVector(-halfLengthM, 0, z),
    createVector(-halfLengthM, heightM, z),
    createVector(halfLengthM, heightM, z),
    createVector(halfLengthM, 0, z),
  ];
  fillPolygon(viewport, corners, createGradient(viewport, corners[0], corners[1], colors));
}

function drawSky(viewport: Viewport): void {
  fillWall(viewport, SKY_Z_M, 38, SKY_COLORS);
  viewport.context.filter = 'blur(5px)';
  for (const { x, y, lengthM } of CLOUDS) {
    strokePolyline(
      viewport,
      [createVector(x, y, SKY_Z_M), createVector(x + lengthM, y, SKY_Z_M)],
      1.4,
      '#FFE9DC88',
    );
  }
  viewport.context.filter = 'none';
}

function drawTrees(viewport: Viewport): void {
  const getRandom = createUniformGenerator(7);
  for (const { z, heightM, color } of TREE_ROWS) {
    for (const x of listSteps(-32, 32, heightM * 0.42)) {
      const crownHeightM = heightM * (0.4 + 0.4 * getRandom());
      fillSphere(viewport, createVector(x, heightM * 0.3, z), heightM * 0.33, color);
      fillSphere(viewport, createVector(x, crownHeightM, z), heightM * 0.22, color);
      for (const angle of listSteps(0, 2 * Math.PI, 0.3)) {
        const distanceM = heightM * (0.17 + 0.07 * getRandom());
        const center = createVector(
          x + distanceM * Math.cos(angle),
          crownHeightM + distanceM * Math.sin(angle),
          z,
        );
        fillSphere(viewport, center, heightM * (0.05 + 0.04 * getRandom()), color);
      }
    }
  }
}

function drawFence(viewport: Viewport): void {
  const drawLine = (x1: number, y1: number, x2: number, y2: number, widthM: number): void =>
    strokePolyline(
      viewport,
      [createVector(x1, y1, FENCE_Z_M), createVector(x2, y2, FENCE_Z_M)],
      widthM,
      FENCE_COLOR,
    );
  const meshHeightM = FENCE_HEIGHT_M - WINDSCREEN_HEIGHT_M;

  for (const x of listSteps(-FENCE_HALF_LENGTH_M, FENCE_HALF_LENGTH_M, 0.2)) {
    drawLine(x, WINDSCREEN_HEIGHT_M, x + meshHeightM, FENCE_HEIGHT_M, 0.005);
    drawLine(x, WINDSCREEN_HEIGHT_M, x - meshHeightM, FENCE_HEIGHT_M, 0.005);
  }
  fillWall(viewport, FENCE_Z_M, WINDSCREEN_HEIGHT_M, ['#173B37', '#22504A']);
  for (const x of listSteps(1.5 - FENCE_HALF_LENGTH_M, FENCE_HALF_LENGTH_M, 3)) {
    drawLine(x, 0, x, FENCE_HEIGHT_M, 0.07);
  }
  for (const y of [WINDSCREEN_HEIGHT_M, FENCE_HEIGHT_M]) {
    drawLine(-FENCE_HALF_LENGTH_M, y, FENCE_HALF_LENGTH_M, y, 0.05);
  }
  for (const x of [-7.5, 7.5]) {
    drawLine(x, 0, x, 6, 0.1);
    drawLine(x - 0.45, 6, x + 0.45, 6, 0.3);
    for (const offsetM of [-0.4, 0, 0.4]) {
      fillSphere(viewport, createVector(x + offsetM, 6, FENCE_Z_M), 0.1, '#FFF6DC');
    }
  }
}

/** Draws everything behind the court: the sky, the trees, and the fence with its floodlights. */
export function drawBackdrop(viewport: Viewport): void {
  drawSky(viewport);
  drawTrees(viewport);
  drawFence(viewport);
  // The blur adds depth of field and makes the video's keyframes smaller.
  const { context } = viewport;
  context.filter = 'blur(1px)';
  context.drawImage(context.canvas, 0, 0);
  context.filter = 'none';
}
