import { createVector, type Vector } from '@/test/fixtures/player/vector';

import { FENCE_Z_M } from './backdrop';
import { createGradient, fillPolygon, listSteps, strokePolyline, type Paint, type Viewport } from './drawing';

/** The player, at the origin, stands in a service box, so that a side-on camera also sees the net. */
const NET_X_M = 4.6;
const CENTER_LINE_Z_M = -2.9;
/** The camera sees no ground nearer than this. */
const NEAR_Z_M = 1.5;

const BASELINE_DISTANCE_M = 11.885;
const SERVICE_LINE_DISTANCE_M = 6.4;
const SINGLES_HALF_WIDTH_M = 4.115;
const DOUBLES_HALF_WIDTH_M = 5.485;
const NET_HALF_WIDTH_M = 6.4;
const NET_CENTER_HEIGHT_M = 0.914;
const NET_POST_HEIGHT_M = 1.07;
const LINE_HALF_WIDTH_M = 0.035;
const LINE_COLOR = '#F2F4F3';
const NET_COLOR = '#0E1A22';

type Interval = [min: number, max: number];

function createInterval(center: number, halfLength: number): Interval {
  return [center - halfLength, center + halfLength];
}

function fillGround(viewport: Viewport, [minX, maxX]: Interval, [minZ, maxZ]: Interval, paint: Paint): void {
  const corners = [
    createVector(minX, 0, minZ),
    createVector(maxX, 0, minZ),
    createVector(maxX, 0, maxZ),
    createVector(minX, 0, maxZ),
  ];
  fillPolygon(viewport, corners, paint);
}

function drawSurface(viewport: Viewport): void {
  const createPaint = (colors: string[]): Paint =>
    createGradient(viewport, createVector(0, 0, FENCE_Z_M), createVector(0, 0, NEAR_Z_M), colors);
  fillGround(viewport, [-20, 20], [FENCE_Z_M, NEAR_Z_M], createPaint(['#559470', '#3B7757']));
  fillGround(
    viewport,
    createInterval(NET_X_M, BASELINE_DISTANCE_M),
    createInterval(CENTER_LINE_Z_M, DOUBLES_HALF_WIDTH_M),
    createPaint(['#5289C4', '#3569A8', '#244C87']),
  );
}

function drawLines(viewport: Viewport): void {
  const drawLengthwiseLine = (offsetM: number, halfLengthM: number): void =>
    fillGround(
      viewport,
      createInterval(NET_X_M, halfLengthM),
      createInterval(CENTER_LINE_Z_M + offsetM, LINE_HALF_WIDTH_M),
      LINE_COLOR,
    );
  const drawCrosswiseLine = (offsetM: number, halfLengthM: number): void =>
    fillGround(
      viewport,
      createInterval(NET_X_M + offsetM, LINE_HALF_WIDTH_M),
      createInterval(CENTER_LINE_Z_M, halfLengthM),
      LINE_COLOR,
    );

  drawLengthwiseLine(0, SERVICE_LINE_DISTANCE_M);
  for (const sign of [-1, 1]) {
    drawLengthwiseLine(sign * SINGLES_HALF_WIDTH_M, BASELINE_DISTANCE_M);
    drawLengthwiseLine(sign * DOUBLES_HALF_WIDTH_M, BASELINE_DISTANCE_M);
    drawCrosswiseLine(sign * SERVICE_LINE_DISTANCE_M, SINGLES_HALF_WIDTH_M);
    drawCrosswiseLine(sign * BASELINE_DISTANCE_M, DOUBLES_HALF_WIDTH_M);
  }
}

/** `offsetM` is measured from the centre line, and `heightFraction` is 1 at the top of the net. */
function getNetPoint(offsetM: number, heightFraction: number): Vector {
  const heightM =
    NET_CENTER_HEIGHT_M + ((NET_POST_HEIGHT_M - NET_CENTER_HEIGHT_M) * Math.abs(offsetM)) / NET_HALF_WIDTH_M;
  return createVector(NET_X_M, heightM * heightFraction, CENTER_LINE_Z_M + offsetM);
}

function drawNet(viewport: Viewport): void {
  const offsetsM = listSteps(0.6, -NET_HALF_WIDTH_M, -0.2);
  const getRow = (heightFraction: number): Vector[] =>
    offsetsM.map((offsetM) => getNetPoint(offsetM, heightFraction));
  const getColumn = (offsetM: number): Vector[] => [getNetPoint(offsetM, 0), getNetPoint(offsetM, 1)];

  fillGround(
    viewport,
    [NET_X_M - 0.7, NET_X_M],
    createInterval(CENTER_LINE_Z_M, NET_HALF_WIDTH_M),
    `${NET_COLOR}22`,
  );
  fillPolygon(viewport, [...getRow(1), ...getRow(0).reverse()], `${NET_COLOR}50`);
  for (const cord of [...offsetsM.map(getColumn), ...listSteps(0, 1, 0.1).map(getRow)]) {
    strokePolyline(viewport, cord, 0.008, NET_COLOR);
  }
  strokePolyline(viewport, getRow(1), 0.045, LINE_COLOR);
  strokePolyline(viewport, getColumn(0), 0.03, LINE_COLOR);
  strokePolyline(viewport, getColumn(-NET_HALF_WIDTH_M), 0.11, NET_COLOR);
}

export function drawCourt(viewport: Viewport): void {
  drawSurface(viewport);
  drawLines(viewport);
  drawNet(viewport);
}
