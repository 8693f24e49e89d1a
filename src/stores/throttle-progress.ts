const MIN_UPDATE_INTERVAL_MS = 100;

/** Forwards at most ten calls a second and drops the rest, so that progress does not cause a render per frame. */
export function throttleProgress<Progress>(
  onProgress: (progress: Progress) => void,
): (progress: Progress) => void {
  let lastUpdateMs = -Infinity;
  return (progress) => {
    const nowMs = performance.now();
    if (nowMs - lastUpdateMs < MIN_UPDATE_INTERVAL_MS) return;
    lastUpdateMs = nowMs;
    onProgress(progress);
  };
}
