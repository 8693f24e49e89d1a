import type { Person, Size } from './joints';

/** Everyone that the detector found in one frame. */
export interface PoseFrame {
  tMs: number;
  people: Person[];
}

/** A detector's output for a whole clip, in the JSON format that `npm run analyze-track` reads. */
export interface PoseTrack extends Size {
  fps: number;
  durationMs: number;
  frames: PoseFrame[];
}
