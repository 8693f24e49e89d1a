import type { ChartBand } from './chart-model';

/** Fits one digit of a band's label at the largest font scale that the label allows. */
const DIGIT_WIDTH = 10;
const LABEL_PADDING = 4;

export interface BandLabel {
  text: string;
  left: number;
  width: number;
}

/** Centres each label on its band, and omits a label that would overlap the previous one. */
export function layoutBandLabels(bands: readonly ChartBand[], xScale: (x: number) => number): BandLabel[] {
  const labels: BandLabel[] = [];
  let previousRight = -Infinity;
  for (const { startX, endX, label: text } of bands) {
    const width = text.length * DIGIT_WIDTH + LABEL_PADDING;
    const left = xScale((startX + endX) / 2) - width / 2;
    if (left < previousRight) continue;
    labels.push({ text, left, width });
    previousRight = left + width;
  }
  return labels;
}
