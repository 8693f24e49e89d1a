import { analyzeTrack } from '@/src/analysis/analyze-track';
import { NO_CORRECTIONS } from '@/src/analysis/types';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { concatenateTracks, downsampleTrack, slowTrack, trimTrack } from '@/test/fixtures/track-timing';

const RAMP_MS = 1000;
/** The second stroke is in the last `RAMP_MS`. */
const track = generatePlayerTrack({
  fps: 120,
  durationMs: 6500,
  strokes: [{ peakMs: 3000 }, { peakMs: 6000 }],
});

/** Slows all but the first and last `RAMP_MS`, as a phone does. */
function createRampedTrack(factor) {
  const endRampMs = track.durationMs - RAMP_MS;
  return [
    downsampleTrack(trimTrack(track, { endMs: RAMP_MS }), 30),
    slowTrack(trimTrack(track, { startMs: RAMP_MS, endMs: endRampMs }), factor),
    downsampleTrack(trimTrack(track, { startMs: endRampMs }), 30),
  ].reduce(concatenateTracks);
}

function analyzeWithFactor(slowedTrack, slowMotionFactor) {
  return analyzeTrack(slowedTrack, { corrections: { ...NO_CORRECTIONS, slowMotionFactor } });
}

describe.each([4, 8])('a clip slowed %i times between real-time ends', (factor) => {
  const { summary } = analyzeTrack(createRampedTrack(factor));

  test('is suspected', () => {
    expect(summary.slowMotionSuspected).toBe(true);
  });

  test('has no score', () => {
    expect(summary.medianScore).toBeNull();
  });

  test('lists only the slowed stroke once the factor is stated', () => {
    const slowedPeakMs = RAMP_MS + factor * (3000 - RAMP_MS);

    expect(analyzeWithFactor(createRampedTrack(factor), factor).swings).toMatchObject([
      { peakMs: expect.closeTo(slowedPeakMs, -3), graded: true },
    ]);
  });
});

test('a clip without a ramp keeps a much faster stroke at its end', () => {
  const strokes = [
    { peakMs: 3000, speed: 8 },
    { peakMs: 6000, speed: 16 },
  ];
  const slowedTrack = slowTrack(generatePlayerTrack({ fps: 120, durationMs: 6500, strokes }), 4);

  expect(analyzeWithFactor(slowedTrack, 4).swings).toHaveLength(2);
});

describe('a ramped clip whose track changes in the first real-time end', () => {
  const distantTrack = generatePlayerTrack({ strokes: [], durationMs: 500, cameraDistanceM: 14 });
  const joinedTrack = concatenateTracks(distantTrack, createRampedTrack(4));

  test('is suspected', () => {
    expect(analyzeTrack(joinedTrack).summary.slowMotionSuspected).toBe(true);
  });

  test('lists only the slowed stroke once the factor is stated', () => {
    expect(analyzeWithFactor(joinedTrack, 4).swings).toHaveLength(1);
  });
});
