import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { createSwing } from '@/test/fixtures/swings';
import { slowTrack, trimTrack } from '@/test/fixtures/track-timing';
import { removeJoints, removePlayer } from '@/test/fixtures/track-transforms';

import { analyzeTrack, trackPlayer } from './analyze-track';
import { findSwingPhases } from './swing-phases';

const track = generatePlayerTrack({ strokes: [{ peakMs: 2000 }] });
const swing = createSwing({ peakMs: 2000 });

function createSamples(poseTrack) {
  return { ...trackPlayer(poseTrack), metrics: analyzeTrack(poseTrack).metrics };
}

test('selects the peak and the frames 400 ms before and after it', () => {
  const phases = findSwingPhases(createSamples(track), swing, 1);

  expect(phases.map(({ sample }) => sample?.tMs)).toEqual([1600, 2000, 2400]);
});

test('scales the offsets by the slow-motion factor', () => {
  const phases = findSwingPhases(createSamples(slowTrack(track, 4)), createSwing({ peakMs: 8000 }), 4);

  expect(phases.map(({ timeMs }) => timeMs)).toEqual([6400, 8000, 9600]);
});

test('prefers a nearby frame in which more joints are tracked', () => {
  const samples = createSamples(removeJoints(track, ['rightWrist'], { endMs: 1650 }));

  expect(findSwingPhases(samples, swing, 1)[0].timeMs).toBe(1667);
});

test('has no sample for a phase in which the player is not tracked', () => {
  const samples = createSamples(removePlayer(track, { startMs: 2200 }));

  expect(findSwingPhases(samples, swing, 1)[2]).toEqual({ name: 'finish', timeMs: 2400, sample: null });
});

test('has no sample for a phase before the start of the clip', () => {
  const samples = createSamples(trimTrack(track, { startMs: 1800 }));

  const [backswing] = findSwingPhases(samples, createSwing({ startMs: 0, peakMs: 200 }), 1);

  expect(backswing).toEqual({ name: 'backswing', timeMs: 0, sample: null });
});
