import type { SlowMotionFactor } from '@/src/analysis/types';

export const VIDEO_SPEED_NEEDED_LABEL = 'Video speed needed';

/** Phones save slow motion to play at this rate, so a factor identifies the capture rate. */
const PLAYBACK_FPS = 30;

export function formatVideoSpeed(factor: SlowMotionFactor): string {
  return factor === 1 ? 'Normal' : `${factor}× slow motion`;
}

/** Returns how a player recognises `factor`: by the camera setting, or by a swing of about 1 s of real time. */
export function formatVideoSpeedHint(factor: SlowMotionFactor): string {
  const cameraSetting = factor === 1 ? 'Not slowed down' : `${factor * PLAYBACK_FPS} fps slo-mo`;
  return `${cameraSetting} · a swing lasts about ${factor} s`;
}
