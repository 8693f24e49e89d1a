import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { analyzeTrack } from './analyze-track';

/** The swing's window is 1300 to 2500 ms. */
const track = generatePlayerTrack({ strokes: [{ peakMs: 2000 }] });
const [cleanSwing] = analyzeTrack(track).swings;

function analyzeFrames(frames) {
  return analyzeTrack({ ...track, frames }).swings;
}

function removeFramesBetween(startMs, endMs) {
  return track.frames.filter(({ tMs }) => tMs <= startMs || tMs >= endMs);
}

test.each([
  [1400, 1800, 400],
  [500, 1800, 500],
  [2300, 3000, 200],
  [500, 1300, 0],
])('a frame gap from %i to %i ms leaves %i ms of the window untracked', (startMs, endMs, untrackedMs) => {
  const [swing] = analyzeFrames(removeFramesBetween(startMs, endMs));

  expect(swing.trackedFraction).toBeCloseTo(1 - untrackedMs / 1200);
});

test('a swing with a frame gap of 500 ms is ungraded', () => {
  expect(analyzeFrames(removeFramesBetween(1300, 1800))).toMatchObject([{ graded: false, score: null }]);
});

test('a swing with a frame gap around its peak is listed', () => {
  expect(analyzeFrames(removeFramesBetween(1867, 2100))).toHaveLength(1);
});

test('duplicate timestamps change no swing', () => {
  expect(analyzeFrames(track.frames.flatMap((frame) => [frame, frame]))).toEqual([cleanSwing]);
});

test('a first timestamp of 100 s changes no score', () => {
  const frames = track.frames.map((frame) => ({ ...frame, tMs: frame.tMs + 100_000 }));

  expect(analyzeFrames(frames)).toMatchObject([{ score: cleanSwing.score }]);
});

test('startMs is not before the first timestamp', () => {
  expect(analyzeFrames(track.frames.filter(({ tMs }) => tMs >= 1800))).toMatchObject([{ startMs: 1800 }]);
});
