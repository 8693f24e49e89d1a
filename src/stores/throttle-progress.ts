const DEFAULT_MIN_INTERVAL_MS = 100;

/** Forwards at most one call per `minIntervalMs` and drops the rest, so that progress does not cause a render per step. */
export function throttleProgress<Progress>(
  onProgress: (progress: Progress) => void,
  minIntervalMs: number = DEFAULT_MIN_INTERVAL_MS,
): (progress: Progress) => void {
  let lastUpdateMs = -Infinity;
  return (progress) => {
    const nowMs = performance.now();
    if (nowMs - lastUpdateMs < minIntervalMs) return;
    lastUpdateMs = nowMs;
    onProgress(progress);
  };
}
