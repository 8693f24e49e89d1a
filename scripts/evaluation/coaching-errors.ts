import { FOCUS_THRESHOLD, STRENGTH_THRESHOLD } from '@/src/analysis/coaching';
import { computeMedian } from '@/src/analysis/series/statistics';
import { COMPONENT_NAMES, type CoachingItem } from '@/src/analysis/types';
import type { ClipResult } from './clip-result';
import type { MocapClip } from './dataset';
import { computeShare, type Figure } from './measures';
import { computeReferenceComponents } from './score-errors';

interface SessionComponent {
  /** The median of the 3D scores. NaN when no swing of the session has the component. */
  referenceMedian: number;
  /** Undefined when the coaching omits the component. */
  coachingKind?: CoachingItem['kind'];
}

function listSessionComponents({ clip, summary }: ClipResult<MocapClip>): SessionComponent[] {
  const references = clip.swings.map(computeReferenceComponents);
  return COMPONENT_NAMES.map((name) => ({
    referenceMedian: computeMedian(references.map((scores) => scores[name])),
    coachingKind: summary.coaching.find(({ component }) => component === name)?.kind,
  }));
}

/** Returns the share of sessions with swings that get a focus item for a component that is a strength in 3D. */
export function computeWrongFocusShare(results: ClipResult<MocapClip>[]): Figure {
  const sessions = results.filter(({ clip }) => clip.swings.length > 0);
  return computeShare(sessions, (session) =>
    listSessionComponents(session).some(
      ({ referenceMedian, coachingKind }) =>
        coachingKind === 'focus' && referenceMedian >= STRENGTH_THRESHOLD,
    ),
  );
}

/** Returns the share of the session components below `FOCUS_THRESHOLD` in 3D that the coaching lists as `kind`. */
export function computeWeaknessShare(results: ClipResult<MocapClip>[], kind: CoachingItem['kind']): Figure {
  const weaknesses = results
    .flatMap(listSessionComponents)
    .filter(({ referenceMedian }) => referenceMedian < FOCUS_THRESHOLD);
  return computeShare(weaknesses, ({ coachingKind }) => coachingKind === kind);
}
