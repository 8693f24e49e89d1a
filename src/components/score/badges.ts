import type { ComponentName, MetricName } from '@/src/analysis/types';
import type { IconName } from '@/src/components/ui/icon-name';
import type { KeyNumberName } from '@/src/format/key-numbers';
import { colors } from '@/src/theme/colors';
import { componentColors } from '@/src/theme/score-colors';

/** The props of an `IconBadge`. A measurement shares the badge of the score component that it relates to. */
export interface Badge {
  icon: IconName;
  color: string;
}

export const COMPONENT_BADGES: Record<ComponentName, Badge> = {
  turn: { icon: 'sync', color: componentColors.turn },
  legDrive: { icon: 'footsteps', color: componentColors.legDrive },
  bodyLed: { icon: 'body', color: componentColors.bodyLed },
  handSpeed: { icon: 'flash', color: componentColors.handSpeed },
  trophyTilt: { icon: 'trophy', color: componentColors.trophyTilt },
  reach: { icon: 'arrow-up', color: componentColors.reach },
};

export const KEY_NUMBER_BADGES: Record<KeyNumberName, Badge> = {
  peakSpeedTorsoPerSec: COMPONENT_BADGES.handSpeed,
  turnDeg: COMPONENT_BADGES.turn,
  minKneeDeg: COMPONENT_BADGES.legDrive,
  finishDeg: { icon: 'flag', color: colors.primaryLight },
};

export const METRIC_BADGES: Record<MetricName, Badge> = {
  kneeL: COMPONENT_BADGES.legDrive,
  kneeR: COMPONENT_BADGES.legDrive,
  elbowL: { icon: 'hand-left', color: colors.primaryLight },
  elbowR: { icon: 'hand-right', color: colors.primaryLight },
  torsoLean: COMPONENT_BADGES.bodyLed,
  stanceRatio: { icon: 'swap-horizontal', color: componentColors.legDrive },
  wristSpeedL: COMPONENT_BADGES.handSpeed,
  wristSpeedR: COMPONENT_BADGES.handSpeed,
  shoulderLineAngle: COMPONENT_BADGES.turn,
  hipLineAngle: COMPONENT_BADGES.turn,
  torsoLen: { icon: 'resize', color: colors.neutral },
};
