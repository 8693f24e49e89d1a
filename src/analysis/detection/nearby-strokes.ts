import type { Candidate } from './candidates';

/** Spans several strokes of a rally or a drill. A longer clip can change its player or its stroke speed. */
const NEARBY_RADIUS_MS = 15_000;
/** Reaching for a ball, bouncing it or lowering an arm is slower than both of these limits. */
const MAX_INCIDENTAL_SPEED_TORSO_PER_SEC = 6;
const MAX_INCIDENTAL_SPEED_SHARE = 0.5;

/** Returns the strokes of the same person within `NEARBY_RADIUS_MS` of `stroke`, including `stroke`. */
export function findNearbyStrokes<Stroke extends Candidate>(
  strokes: readonly Stroke[],
  stroke: Stroke,
): Stroke[] {
  return strokes.filter(
    ({ peakMs, trackId }) =>
      trackId === stroke.trackId && Math.abs(peakMs - stroke.peakMs) <= NEARBY_RADIUS_MS,
  );
}

/** Removes each slow movement that is also much slower than a nearby stroke of the same person. */
export function removeIncidentalMovements<Stroke extends Candidate>(strokes: readonly Stroke[]): Stroke[] {
  return strokes.filter(
    (stroke) =>
      stroke.speedTorsoPerSec >= MAX_INCIDENTAL_SPEED_TORSO_PER_SEC ||
      findNearbyStrokes(strokes, stroke).every(
        ({ speedTorsoPerSec }) => stroke.speedTorsoPerSec >= MAX_INCIDENTAL_SPEED_SHARE * speedTorsoPerSec,
      ),
  );
}
