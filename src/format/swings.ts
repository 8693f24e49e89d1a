import { COMPONENT_WEIGHTS } from '@/src/analysis/scoring/curves';
import { findTruncatingEdge, type ClipEdge } from '@/src/analysis/swing-truncation';
import {
  COMPONENT_NAMES,
  type Arm,
  type BodyPart,
  type ComponentName,
  type SessionSummary,
  type SlowMotionFactor,
  type Swing,
  type SwingType,
} from '@/src/analysis/types';

import { formatCount } from './numbers';
import { formatTimestamp } from './time';

export const COMPONENT_LABELS: Record<ComponentName, string> = {
  turn: 'Shoulder turn',
  legDrive: 'Leg drive',
  bodyLed: 'Body-led swing',
  handSpeed: 'Hand speed',
  trophyTilt: 'Trophy tilt',
  reach: 'Reach',
};

const ARM_LABELS: Record<Arm, string> = { left: 'Left arm', right: 'Right arm' };

export const SWING_TYPE_LABELS: Record<SwingType, string> = { groundstroke: 'Groundstroke', serve: 'Serve' };

const BODY_PART_LABELS: Record<BodyPart, string> = {
  shoulders: 'shoulders',
  hips: 'hips',
  hittingWrist: 'hitting hand',
  legs: 'legs',
};

const TRUNCATION_REASONS: Record<ClipEdge, string> = {
  start: 'The clip cuts off the start of this swing. Start filming a second earlier.',
  end: 'The clip cuts off the end of this swing. Keep filming a second longer.',
};

/** Returns the components that have a weight in the score of `type`, in display order. */
export function listScoredComponents(type: SwingType): ComponentName[] {
  return COMPONENT_NAMES.filter((name) => name in COMPONENT_WEIGHTS[type]);
}

/** One-based. Excluding a swing does not renumber the others. */
export function getSwingNumber({ index }: Pick<Swing, 'index'>): number {
  return index + 1;
}

export function formatSwingTitle(swing: Pick<Swing, 'index'>): string {
  return `Swing ${getSwingNumber(swing)}`;
}

/** Returns the accessibility label of a control that each swing repeats: `Undo, swing 2`. */
export function describeSwingAction(label: string, swing: Pick<Swing, 'index'>): string {
  return `${label}, swing ${getSwingNumber(swing)}`;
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
  return `${gradedSwingCount} of ${formatCount(swingCount, 'swing')} graded`;
}

/** Returns the sentence that explains why a swing is ungraded. */
export function formatUngradedReason(swing: Swing, slowMotionFactor: SlowMotionFactor): string {
  const truncatingEdge = findTruncatingEdge(swing, slowMotionFactor);
  if (truncatingEdge) return TRUNCATION_REASONS[truncatingEdge];

  const labels = swing.untrackedBodyParts.map((bodyPart) => BODY_PART_LABELS[bodyPart]);
  const lastLabel = labels.pop() ?? 'whole body';
  const labelList = labels.length > 0 ? `${labels.join(', ')} and ${lastLabel}` : lastLabel;
  return `We couldn't see your ${labelList} for enough of this swing.`;
}
