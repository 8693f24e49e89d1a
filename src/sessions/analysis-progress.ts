import { MIN_SAMPLE_INTERVAL_MS } from '@/src/analysis/sampling';
import type { Session } from '@/src/storage/session-schema';

/** Assumed when the container has no frame rate. */
const DEFAULT_FPS = 30;

export interface AnalysisProgress {
  processedFrameCount: number;
  /** An estimate, which converges on the true count in a variable-frame-rate clip. */
  totalFrameCount: number;
}

/** `lastTimeMs` is the timestamp of the last processed frame, or null before the first. */
export function estimateProgress(
  { durationMs, fps }: Pick<Session, 'durationMs' | 'fps'>,
  processedFrameCount: number,
  lastTimeMs: number | null,
): AnalysisProgress {
  const frameIntervalMs = 1000 / (fps || DEFAULT_FPS);
  const sampleIntervalMs = frameIntervalMs * Math.ceil(MIN_SAMPLE_INTERVAL_MS / frameIntervalMs);
  const processedMs = lastTimeMs === null ? 0 : lastTimeMs + sampleIntervalMs;
  const remainingFrameCount = Math.max(0, Math.round((durationMs - processedMs) / sampleIntervalMs));
  return { processedFrameCount, totalFrameCount: processedFrameCount + remainingFrameCount };
}
