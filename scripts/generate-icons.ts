// Draws the app's mark, two C-shaped strands coiled around a tennis ball, and writes each variant to assets/.

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { PNG } from 'pngjs';

import { applyOpacity, colors, gradients } from '@/src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const IMAGE_SIZE = 1024;
const PNG_COLOR_TYPE_RGB = 2;

interface IconVariant {
  fileName: string;
  /** The diameter of the mark's bounding circle, as a fraction of `IMAGE_SIZE`. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

// An Android launcher may mask everything outside the central 66 of 108 dp.
const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', markScale: 0.8, hasBackground: true },
  { fileName: 'adaptive-icon.png', markScale: 0.52 },
  { fileName: 'monochrome-icon.png', markScale: 0.52, isMonochrome: true },
  { fileName: 'splash-icon.png', markScale: 0.64 },
];

// The mark is drawn inside the unit circle. Angles are in radians, clockwise from the x axis.
const BALL_CENTER = { x: 0.05, y: -0.05 };
const BALL_RADIUS = 0.33;
const COIL_END_ANGLE = 0.27 * Math.PI;
const COIL_SWEEP_ANGLE = 1.56 * Math.PI;
const COIL_STEP_COUNT = 400;

interface CoilStrand {
  startRadius: number;
  endRadius: number;
  startWidth: number;
  endWidth: number;
}

const COIL_STRANDS: CoilStrand[] = [
  { startRadius: 0.72, endRadius: 0.81, startWidth: 0.06, endWidth: 0.27 },
  { startRadius: 0.52, endRadius: 0.46, startWidth: 0.16, endWidth: 0.035 },
];

function drawBackground(context: SKRSContext2D): void {
  const glow = context.createRadialGradient(IMAGE_SIZE / 2, 0, 0, IMAGE_SIZE / 2, 0, IMAGE_SIZE);
  glow.addColorStop(0, applyOpacity('#8A2A55', 0.45));
  glow.addColorStop(1, applyOpacity('#8A2A55', 0));
  for (const fillStyle of [gradients.screen.colors[0], glow]) {
    context.fillStyle = fillStyle;
    context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  }
}

/** Fills the union of discs along a spiral, which gives a tapered stroke with round caps. */
function drawStrand(context: SKRSContext2D, strand: CoilStrand): void {
  const gradient = context.createLinearGradient(0.4, -0.8, -0.2, 0.8);
  gradient.addColorStop(0, '#FFA45C');
  gradient.addColorStop(1, colors.primary);
  context.fillStyle = gradient;
  context.beginPath();
  for (let stepIndex = 0; stepIndex <= COIL_STEP_COUNT; stepIndex++) {
    const fraction = stepIndex / COIL_STEP_COUNT;
    const angle = COIL_END_ANGLE + (1 - fraction) * COIL_SWEEP_ANGLE;
    const radius = strand.startRadius + fraction * (strand.endRadius - strand.startRadius);
    const width = strand.startWidth + fraction * (strand.endWidth - strand.startWidth);
    const x = radius * Math.cos(angle);
    const y = radius * Math.sin(angle);
    context.moveTo(x + width / 2, y);
    context.arc(x, y, width / 2, 0, 2 * Math.PI);
  }
  context.fill();
}

/** The seams are transparent, so that they remain in the monochrome variant. */
function drawBall(context: SKRSContext2D): void {
  context.save();
  context.scale(BALL_RADIUS, BALL_RADIUS);
  const gradient = context.createLinearGradient(-0.5, -1, 0.5, 1);
  gradient.addColorStop(0, '#F3FF7A');
  gradient.addColorStop(1, '#BFE01E');
  context.fillStyle = gradient;
  context.beginPath();
  context.arc(0, 0, 1, 0, 2 * Math.PI);
  context.fill();

  context.rotate(Math.PI / 5);
  context.globalCompositeOperation = 'destination-out';
  context.lineWidth = 0.12;
  for (const seamCenterX of [-1.25, 1.25]) {
    context.beginPath();
    context.arc(seamCenterX, 0, 0.88, 0, 2 * Math.PI);
    context.stroke();
  }
  context.restore();
}

function renderIcon({ markScale, hasBackground, isMonochrome }: IconVariant): Buffer {
  const markCanvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = markCanvas.getContext('2d');
  context.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  context.scale((markScale * IMAGE_SIZE) / 2, (markScale * IMAGE_SIZE) / 2);
  context.translate(BALL_CENTER.x, BALL_CENTER.y);
  drawBall(context);
  for (const strand of COIL_STRANDS) drawStrand(context, strand);
  if (isMonochrome) {
    context.globalCompositeOperation = 'source-in';
    context.fillStyle = colors.white;
    context.fillRect(-2, -2, 4, 4);
  }
  if (!hasBackground) return markCanvas.encodeSync('png');

  const opaqueCanvas = createCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const opaqueContext = opaqueCanvas.getContext('2d');
  drawBackground(opaqueContext);
  opaqueContext.drawImage(markCanvas, 0, 0);
  // The App Store rejects an icon that has an alpha channel, and the canvas encoder always writes one.
  return PNG.sync.write(PNG.sync.read(opaqueCanvas.encodeSync('png')), { colorType: PNG_COLOR_TYPE_RGB });
}

for (const variant of VARIANTS) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, variant.fileName), renderIcon(variant));
}
