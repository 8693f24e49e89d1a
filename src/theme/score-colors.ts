import type { ComponentName } from '@/src/analysis/types';

import { colors } from './colors';

export const componentColors: Record<ComponentName, string> = {
  turn: '#D97706',
  legDrive: '#3B82F6',
  bodyLed: '#10B981',
  handSpeed: '#A78BFA',
  trophyTilt: '#DB2777',
  reach: '#EAB308',
};

const MIN_SUCCESS_SCORE = 70;
const MIN_WARNING_SCORE = 50;

export function getScoreColor(score: number | null): string {
  if (score === null) return colors.neutral;
  if (score >= MIN_SUCCESS_SCORE) return colors.success;
  return score >= MIN_WARNING_SCORE ? colors.warning : colors.error;
}
