import {
  getPersonBox,
  getSampleTimeMs,
  getTrackId,
  type JointSamples,
  type TrackedFrame,
} from './joint-samples';
import { JOINT_NAMES, type Person, type Rect } from './joints';
import type { PoseFrame } from './pose-track';
import { computeCenterDistance, computeIntersectionOverUnion, roundRectToFloat32 } from './rectangles';
import { findMaxBy } from './series/statistics';

const MIN_INTERSECTION_OVER_UNION = 0.3;
/** How long the player may stay undetected before another person is selected. */
const REACQUISITION_TIMEOUT_MS = 1000;
/** A reacquired box is within this many box heights of the last one, and within this ratio of its height. */
const MAX_REACQUISITION_DISTANCE_HEIGHTS = 0.75;
const MAX_REACQUISITION_HEIGHT_RATIO = 1.5;
/** A tracked person is in the background when the top-ranked person is this many times as tall. */
const MIN_FOREGROUND_HEIGHT_RATIO = 2.5;

interface PlayerTracker {
  /** Selects the player among `frame.people`. Frames must arrive in ascending time. */
  trackFrame(frame: PoseFrame): TrackedFrame;
}

/** The tracker's whole state. It has the sample file's float32 precision, so a restored tracker is exact. */
interface LastDetection {
  tMs: number;
  trackId: number;
  box: Rect;
}

/** Creates a tracker that continues after `previousSamples`, or starts a clip without them. */
export function createPlayerTracker(previousSamples?: JointSamples): PlayerTracker {
  let lastDetection = previousSamples ? findLastDetection(previousSamples) : null;
  return {
    trackFrame(frame) {
      const trackedFrame = selectPlayer(frame, lastDetection);
      const { tMs, trackId, person } = trackedFrame;
      if (person) lastDetection = { tMs: Math.fround(tMs), trackId, box: roundRectToFloat32(person.box) };
      return trackedFrame;
    },
  };
}

function findLastDetection(samples: JointSamples): LastDetection | null {
  for (let index = samples.frameCount - 1; index >= 0; index--) {
    const box = getPersonBox(samples, index);
    if (box) return { tMs: getSampleTimeMs(samples, index), trackId: getTrackId(samples, index), box };
  }
  return null;
}

function selectPlayer({ tMs, people }: PoseFrame, lastDetection: LastDetection | null): TrackedFrame {
  const topRankedPerson = findMaxBy(people, computeSelectionScore);
  if (!lastDetection) return { tMs, trackId: 0, person: topRankedPerson };

  const { trackId, box } = lastDetection;
  if (!topRankedPerson) return { tMs, trackId, person: null };

  const newTrackFrame = { tMs, trackId: trackId + 1, person: topRankedPerson };
  const overlappingPerson = findOverlappingPerson(people, box);
  if (overlappingPerson) {
    // A player who enters the frame late replaces a tracked person on another court.
    const trackedHeight = Math.max(box.height, overlappingPerson.box.height);
    const isInBackground = topRankedPerson.box.height >= MIN_FOREGROUND_HEIGHT_RATIO * trackedHeight;
    return isInBackground ? newTrackFrame : { tMs, trackId, person: overlappingPerson };
  }

  const hasTimedOut = tMs - lastDetection.tMs > REACQUISITION_TIMEOUT_MS;
  return hasTimedOut ? newTrackFrame : { tMs, trackId, person: findNearbyPerson(people, box) };
}

/** Returns mean joint confidence times box area. An undetected joint has confidence 0. */
function computeSelectionScore({ box, joints }: Person): number {
  const confidenceSum = JOINT_NAMES.reduce((sum, name) => sum + (joints[name]?.conf ?? 0), 0);
  return (confidenceSum / JOINT_NAMES.length) * box.width * box.height;
}

function findOverlappingPerson(people: Person[], lastBox: Rect): Person | null {
  const computeOverlap = ({ box }: Person): number => computeIntersectionOverUnion(box, lastBox);
  const person = findMaxBy(people, computeOverlap);
  return person && computeOverlap(person) >= MIN_INTERSECTION_OVER_UNION ? person : null;
}

function findNearbyPerson(people: Person[], lastBox: Rect): Person | null {
  const nearbyPeople = people.filter(
    ({ box }) =>
      computeCenterDistance(box, lastBox) <= MAX_REACQUISITION_DISTANCE_HEIGHTS * lastBox.height &&
      Math.max(box.height / lastBox.height, lastBox.height / box.height) <= MAX_REACQUISITION_HEIGHT_RATIO,
  );
  return findMaxBy(nearbyPeople, ({ box }) => -computeCenterDistance(box, lastBox));
}
