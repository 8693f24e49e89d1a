/** Keeps a computed 59.99999999999999 at 60. */
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Rounds down, so that a displayed score never crosses a threshold: a focus item at 49.6 is displayed as 49. */
export function getDisplayedScore(score: number | null): number | null {
  return score === null ? null : Math.floor(score + FLOATING_POINT_TOLERANCE);
}
