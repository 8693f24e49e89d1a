import '@mediapipe/pose';

import type { Person } from '@/src/analysis/joints';
import { convertMediaPipeLandmarks } from '@/src/analysis/pose-landmarks';

import { drawFrame, type DecodedFrame } from './decoded-frames';

// The package is a classic script: it defines a global and exports nothing.
declare const Pose: typeof import('@mediapipe/pose').Pose;

const MAX_INPUT_DIMENSION = 1280;

const webGlTestCanvas = document.createElement('canvas');
const inputCanvas = document.createElement('canvas');
const model = new Pose({ locateFile: (fileName) => `/static/pose/${fileName}` });
// The package's `Options` type omits `useCpuInference`.
const modelOptions = { modelComplexity: 1, smoothLandmarks: false, useCpuInference: true } as const;
model.setOptions(modelOptions);

let previousFrame: { videoUri: string; tMs: number } | undefined;

/** Runs BlazePose, which finds at most one person. The first call loads the model. */
export async function runBlazePose({ videoUri, videoSample }: DecodedFrame, tMs: number): Promise<Person[]> {
  // Without WebGL, the package calls `window.alert` on every frame.
  if (!webGlTestCanvas.getContext('webgl2')) throw new Error('BlazePose requires WebGL 2');

  // The model tracks the person between frames and requires increasing timestamps.
  if (previousFrame && (videoUri !== previousFrame.videoUri || tMs <= previousFrame.tMs)) model.reset();
  previousFrame = { videoUri, tMs };

  const frameSize = { width: videoSample.displayWidth, height: videoSample.displayHeight };
  const people: Person[] = [];
  model.onResults(({ poseLandmarks }) => {
    if (!poseLandmarks) return;
    // This model reports no presence, so its visibility is used for both values.
    const values = poseLandmarks.flatMap(({ x, y, visibility = 0 }) => [x, y, visibility, visibility]);
    const person = convertMediaPipeLandmarks(values, frameSize);
    if (person) people.push(person);
  });
  drawFrame(videoSample, inputCanvas, MAX_INPUT_DIMENSION);
  await model.send({ image: inputCanvas }, tMs);
  return people;
}
