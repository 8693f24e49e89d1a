import type { MetricName } from '@/src/analysis/types';

import { formatDegrees, formatNumber, formatSignedDegrees } from './numbers';

export const METRIC_LABELS: Record<MetricName, string> = {
  kneeL: 'Left knee',
  kneeR: 'Right knee',
  elbowL: 'Left elbow',
  elbowR: 'Right elbow',
  torsoLean: 'Torso lean',
  stanceRatio: 'Stance width',
  wristSpeedL: 'Left wrist speed',
  wristSpeedR: 'Right wrist speed',
  shoulderLineAngle: 'Shoulder rotation',
  hipLineAngle: 'Hip rotation',
  torsoLen: 'Torso length',
};

/** Explains the scale or the sign of each metric. */
export const METRIC_CAPTIONS: Record<MetricName, string> = {
  kneeL: '180° is a straight leg',
  kneeR: '180° is a straight leg',
  elbowL: '180° is a straight arm',
  elbowR: '180° is a straight arm',
  torsoLean: '+ is to the right of the picture',
  stanceRatio: 'Ankle to ankle',
  wristSpeedL: 'Varies with camera distance',
  wristSpeedR: 'Varies with camera distance',
  shoulderLineAngle: '0° is edge-on to the camera',
  hipLineAngle: '0° is edge-on to the camera',
  torsoLen: 'Your size in the picture',
};

/** Formats `value` with the unit of the metric `name`. */
export function formatMetric(name: MetricName, value: number | null): string {
  switch (name) {
    case 'kneeL':
    case 'kneeR':
    case 'elbowL':
    case 'elbowR':
      return formatDegrees(value);
    case 'torsoLean':
    case 'shoulderLineAngle':
    case 'hipLineAngle':
      return formatSignedDegrees(value);
    case 'stanceRatio':
      return formatNumber(value, 1, '× hips');
    case 'wristSpeedL':
    case 'wristSpeedR':
      return formatNumber(value, 0, ' px/s');
    case 'torsoLen':
      return formatNumber(value, 0, ' px');
  }
}
