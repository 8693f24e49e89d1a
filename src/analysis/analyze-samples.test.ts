import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { concatenateTracks, slowTrack, trimTrack } from '@/test/fixtures/track-timing';
import { analyzeSamples } from './analyze-samples';
import { trackPlayer } from './analyze-track';
import { NO_CORRECTIONS } from './types';

function analyzeWithCorrections(track, corrections = {}) {
  return analyzeSamples(trackPlayer(track), {
    sessionId: 'session-1',
    handedHint: 'auto',
    corrections: { ...NO_CORRECTIONS, ...corrections },
  });
}

describe('excluded swings', () => {
  const track = generatePlayerTrack({ strokes: [{ peakMs: 2000, turnDeg: 30 }, { peakMs: 6000 }] });

  test.each([
    [2000, true],
    [2200, true],
    [2400, false],
  ])('an excluded time of %i ms sets excluded=%s on the swing at 2000 ms', (timeMs, excluded) => {
    const { swings } = analyzeWithCorrections(track, {
      exclusions: [{ peakMs: timeMs, slowMotionFactor: 1 }],
    });

    expect(swings).toMatchObject([{ excluded }, { excluded: false }]);
  });

  test('the summary describes the remaining swings', () => {
    const { swings, summary } = analyzeWithCorrections(track, {
      exclusions: [{ peakMs: 2000, slowMotionFactor: 1 }],
    });

    expect(summary).toMatchObject({ swingCount: 1, medianScore: swings[1].score });
  });
});

describe('slow motion', () => {
  const track = generatePlayerTrack({ fps: 60 });
  const slowMotionTrack = slowTrack(track, 4);

  test('a suspected clip reports no score', () => {
    expect(analyzeWithCorrections(slowMotionTrack).summary).toMatchObject({
      slowMotionSuspected: true,
      medianScore: null,
      gradedSwingCount: 0,
      coaching: [],
    });
  });

  test('a stated factor of 1 clears slowMotionSuspected', () => {
    expect(analyzeWithCorrections(slowMotionTrack, { slowMotionFactor: 1 }).summary.slowMotionSuspected).toBe(
      false,
    );
  });

  test('the true factor gives the real-time swing, on the video timeline', () => {
    const [swing] = analyzeWithCorrections(track).swings;

    expect(analyzeWithCorrections(slowMotionTrack, { slowMotionFactor: 4 }).swings).toEqual([
      { ...swing, startMs: swing.startMs * 4, peakMs: swing.peakMs * 4, endMs: swing.endMs * 4 },
    ]);
  });

  test('an excluded time is on the video timeline', () => {
    const { swings } = analyzeWithCorrections(slowMotionTrack, {
      slowMotionFactor: 4,
      exclusions: [{ peakMs: 8000, slowMotionFactor: 4 }],
    });

    expect(swings).toMatchObject([{ excluded: true }]);
  });

  test('a long slow-motion clip with scene cuts is suspected', () => {
    const sceneTrack = trimTrack(slowMotionTrack, { startMs: 6000, endMs: 10_000 });
    const longTrack = Array(20).fill(sceneTrack).reduce(concatenateTracks);

    expect(analyzeWithCorrections(longTrack).summary.slowMotionSuspected).toBe(true);
  });

  test('a long real-time clip with one swing is not suspected', () => {
    const longTrack = generatePlayerTrack({ durationMs: 120_000 });

    expect(analyzeWithCorrections(longTrack).summary.slowMotionSuspected).toBe(false);
  });
});
