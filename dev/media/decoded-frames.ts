import type { VideoSample } from 'mediabunny';

export interface DecodedFrame {
  videoUri: string;
  videoSample: VideoSample;
}

/** The current frame of each open `FrameReader`, by `frameUri`. */
export const decodedFramesByUri = new Map<string, DecodedFrame>();

/** Resizes `canvas` to at most `maxDimension` pixels a side and draws `videoSample` on it, upright. */
export function drawFrame(videoSample: VideoSample, canvas: HTMLCanvasElement, maxDimension: number): void {
  const { displayWidth, displayHeight } = videoSample;
  const scale = Math.min(1, maxDimension / Math.max(displayWidth, displayHeight));
  canvas.width = Math.round(displayWidth * scale);
  canvas.height = Math.round(displayHeight * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  videoSample.drawWithFit(context, { fit: 'fill' });
}
