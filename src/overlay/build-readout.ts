import type { Size } from '@/src/analysis/joints';
import type { Metrics, Swing } from '@/src/analysis/types';
import { formatDegrees, formatScore, formatSignedDegrees } from '@/src/format/numbers';
import { formatSwingTitle } from '@/src/format/swings';
import { applyOpacity, colors } from '@/src/theme/colors';
import { getScoreColor } from '@/src/theme/score-colors';

import type { CirclePrimitive, DisplayList, RectanglePrimitive, TextPrimitive } from './primitives';

type ReadoutPrimitive = CirclePrimitive | RectanglePrimitive | TextPrimitive;

// The layout uses fractions of the frame's short side on both axes, so it has one shape at every aspect ratio.
const MARGIN = 0.025;
const PANEL_WIDTH = 0.44;
const CORNER_RADIUS = 0.022;
const FONT_SIZE = 0.031;
const ANGLES_PANEL = { y: MARGIN, height: 0.208 };
const SWING_PANEL = { y: 0.243, height: 0.07 };
const COLUMN_X = { label: 0.05, left: 0.175, right: 0.315, scoreMarker: 0.248, score: 0.268 };
const BASELINE_Y = { wordmark: 0.072, knee: 0.121, elbow: 0.164, lean: 0.207, swing: 0.289 };
const SCORE_MARKER_RADIUS = 0.01;

/** Opaque enough for a text contrast of 4.5:1 over a white frame. */
const PANEL_COLOR = applyOpacity(colors.background, 0.85);

/** Returns the top-left readout: the angles in `metrics` and, unless `swing` is null, its number and score. */
export function buildReadout(metrics: Metrics, frameSize: Size, swing: Swing | null): DisplayList {
  const primitives = [...buildAnglesPanel(metrics), ...(swing ? buildSwingPanel(swing) : [])];
  return primitives.map((primitive) => scaleToFrame(primitive, frameSize));
}

function buildAnglesPanel(metrics: Metrics): ReadoutPrimitive[] {
  return [
    createPanel(ANGLES_PANEL),
    createText('CourtCoil', COLUMN_X.label, BASELINE_Y.wordmark, colors.primaryLight),
    ...buildAngleRow('Knee', metrics.kneeL, metrics.kneeR, BASELINE_Y.knee),
    ...buildAngleRow('Elbow', metrics.elbowL, metrics.elbowR, BASELINE_Y.elbow),
    createText('Lean', COLUMN_X.label, BASELINE_Y.lean, colors.textSecondary),
    createText(formatSignedDegrees(metrics.torsoLean), COLUMN_X.left, BASELINE_Y.lean),
  ];
}

function buildAngleRow(
  label: string,
  leftDeg: number | null,
  rightDeg: number | null,
  y: number,
): TextPrimitive[] {
  return [
    createText(label, COLUMN_X.label, y, colors.textSecondary),
    createText(`L ${formatDegrees(leftDeg)}`, COLUMN_X.left, y),
    createText(`R ${formatDegrees(rightDeg)}`, COLUMN_X.right, y),
  ];
}

function buildSwingPanel(swing: Swing): ReadoutPrimitive[] {
  const scoreText = swing.score === null ? 'Ungraded' : `Score ${formatScore(swing.score)}`;
  return [
    createPanel(SWING_PANEL),
    createText(formatSwingTitle(swing), COLUMN_X.label, BASELINE_Y.swing),
    {
      kind: 'circle',
      x: COLUMN_X.scoreMarker,
      y: SWING_PANEL.y + SWING_PANEL.height / 2,
      radius: SCORE_MARKER_RADIUS,
      color: getScoreColor(swing.score),
    },
    createText(scoreText, COLUMN_X.score, BASELINE_Y.swing),
  ];
}

function createPanel({ y, height }: { y: number; height: number }): RectanglePrimitive {
  return {
    kind: 'rectangle',
    x: MARGIN,
    y,
    width: PANEL_WIDTH,
    height,
    cornerRadius: CORNER_RADIUS,
    color: PANEL_COLOR,
  };
}

function createText(text: string, x: number, y: number, color: string = colors.textPrimary): TextPrimitive {
  return { kind: 'text', x, y, fontSize: FONT_SIZE, text, color };
}

/** Converts positions from fractions of the short side to fractions of the frame's width and height. */
function scaleToFrame(primitive: ReadoutPrimitive, frameSize: Size): ReadoutPrimitive {
  const shortSide = Math.min(frameSize.width, frameSize.height);
  const scaleX = shortSide / frameSize.width;
  const scaleY = shortSide / frameSize.height;
  const x = primitive.x * scaleX;
  const y = primitive.y * scaleY;
  if (primitive.kind !== 'rectangle') return { ...primitive, x, y };
  return { ...primitive, x, y, width: primitive.width * scaleX, height: primitive.height * scaleY };
}
