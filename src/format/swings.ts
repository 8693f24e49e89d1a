import type { Arm, BodyPart, ComponentName, SessionSummary, Swing, SwingType } from '@/src/analysis/types';

import { formatTimestamp } from './time';

export const COMPONENT_LABELS: Record<ComponentName, string> = {
  turn: 'Shoulder turn',
  legDrive: 'Leg drive',
  bodyLed: 'Body-led swing',
  handSpeed: 'Hand speed',
  trophyTilt: 'Trophy tilt',
  reach: 'Reach',
};

export const ARM_LABELS: Record<Arm, string> = { left: 'Left arm', right: 'Right arm' };

export const SWING_TYPE_LABELS: Record<SwingType, string> = { groundstroke: 'Groundstroke', serve: 'Serve' };

const BODY_PART_LABELS: Record<BodyPart, string> = {
  shoulders: 'shoulders',
  hips: 'hips',
  hittingWrist: 'hitting hand',
  legs: 'legs',
};

/** One-based. Excluding a swing does not renumber the others. */
export function getSwingNumber({ index }: Pick<Swing, 'index'>): number {
  return index + 1;
}

export function formatSwingTitle(swing: Pick<Swing, 'index'>): string {
  return `Swing ${getSwingNumber(swing)}`;
}

/** Returns, for example, `Groundstroke · 0:04.2 · Right arm`. */
export function formatSwingDetails(swing: Pick<Swing, 'type' | 'peakMs' | 'hittingArm'>): string {
  return [SWING_TYPE_LABELS[swing.type], formatTimestamp(swing.peakMs), ARM_LABELS[swing.hittingArm]].join(
    ' · ',
  );
}

/** Returns, for example, `3 of 4 swings graded`. */
export function formatGradedCount({
  gradedSwingCount,
  swingCount,
}: Pick<SessionSummary, 'gradedSwingCount' | 'swingCount'>): string {
  return `${gradedSwingCount} of ${swingCount} ${swingCount === 1 ? 'swing' : 'swings'} graded`;
}

/** Returns the sentence that explains why a swing is ungraded. */
export function formatUngradedReason(untrackedBodyParts: readonly BodyPart[]): string {
  const labels = untrackedBodyParts.map((bodyPart) => BODY_PART_LABELS[bodyPart]);
  const lastLabel = labels.pop() ?? 'whole body';
  const labelList = labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
  return `We couldn't see your ${labelList} for enough of this swing.`;
}
