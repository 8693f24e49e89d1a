import type { KeyNumbers } from '@/src/analysis/types';

import { describeValue, formatDegrees, formatNumber } from './numbers';

export type KeyNumberName = keyof KeyNumbers;

/** In display order. */
export const KEY_NUMBER_NAMES: readonly KeyNumberName[] = [
  'peakSpeedTorsoPerSec',
  'turnDeg',
  'minKneeDeg',
  'finishDeg',
];

export const KEY_NUMBER_LABELS: Record<KeyNumberName, string> = {
  peakSpeedTorsoPerSec: 'Swing speed',
  turnDeg: 'Shoulder turn',
  minKneeDeg: 'Knee bend',
  finishDeg: 'Finish',
};

/** The unit or the measured quantity, displayed with the result of `formatKeyNumber`. */
export const KEY_NUMBER_CAPTIONS: Record<KeyNumberName, string> = {
  peakSpeedTorsoPerSec: 'torsos/s',
  turnDeg: 'rotation',
  minKneeDeg: 'knee angle',
  finishDeg: 'arm lift',
};

export function formatKeyNumber(name: KeyNumberName, value: number | null): string {
  return name === 'peakSpeedTorsoPerSec' ? formatNumber(value, 1) : formatDegrees(value);
}

/** Returns the accessibility label of a key number, including its unit. */
export function describeKeyNumber(name: KeyNumberName, value: number | null): string {
  const unit = name === 'peakSpeedTorsoPerSec' && value !== null ? ' torso lengths a second' : '';
  return describeValue(KEY_NUMBER_LABELS[name], formatKeyNumber(name, value)) + unit;
}
