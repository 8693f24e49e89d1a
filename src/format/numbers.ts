import { getDisplayedScore } from '@/src/analysis/displayed-score';

export const MISSING_VALUE = '–';

/** Returns `MISSING_VALUE`, without `suffix`, when `value` is null or not finite. */
export function formatNumber(value: number | null, fractionDigits: number, suffix: string = ''): string {
  if (value === null || !Number.isFinite(value)) return MISSING_VALUE;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return `${sign}${magnitude}${suffix}`;
}

export function formatScore(score: number | null): string {
  return formatNumber(getDisplayedScore(score), 0);
}

/** Formats a value from 0 to 1 as a percentage. */
export function formatPercentage(fraction: number): string {
  return formatNumber(fraction * 100, 0, '%');
}

/** Returns `1 swing` or `2 swings`. `noun` is singular and has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDegrees(degrees: number | null): string {
  return formatNumber(degrees, 0, '°');
}

/** Like `formatDegrees`, with a plus sign when `degrees` rounds to a positive value. */
export function formatSignedDegrees(degrees: number | null): string {
  const sign = degrees !== null && Math.round(degrees) > 0 ? '+' : '';
  return `${sign}${formatDegrees(degrees)}`;
}

/** Returns the accessibility label of a score: `Leg drive: 72 out of 100`. */
export function describeScore(label: string, score: number | null): string {
  return `${label}: ${score === null ? 'no score' : `${formatScore(score)} out of 100`}`;
}

/** Returns the accessibility label of a formatted value. Screen readers do not announce `MISSING_VALUE`. */
export function describeValue(label: string, formattedValue: string): string {
  return `${label}: ${formattedValue === MISSING_VALUE ? 'not measured' : formattedValue}`;
}
