/** Limits analysis to 60 samples per second, with a margin for timestamp jitter at 60 fps (16.7 ms). */
export const MIN_SAMPLE_INTERVAL_MS = 15;
