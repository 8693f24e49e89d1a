import { analyzeTrack } from '@/src/analysis/analyze-track';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { slowTrack, trimTrack } from '@/test/fixtures/track-timing';

function isSuspected(track) {
  return analyzeTrack(track).summary.slowMotionSuspected;
}

describe.each(['groundstroke', 'serve'])('a %s', (type) => {
  test.each([8, 14, 20])('of %i torsos per second is suspected when slowed 4 times', (speed) => {
    const track = generatePlayerTrack({ fps: 120, strokes: [{ peakMs: 3000, type, speed }] });

    expect(isSuspected(slowTrack(track, 4))).toBe(true);
  });

  test.each([5000, 20_000])('of 6 torsos per second in %i ms of real time is not suspected', (durationMs) => {
    const track = generatePlayerTrack({ durationMs, strokes: [{ peakMs: 3000, type, speed: 6 }] });

    expect(isSuspected(track)).toBe(false);
  });
});

test('a low-speed real-time stroke whose finish is held for 6 s is not suspected', () => {
  const track = generatePlayerTrack({ durationMs: 13_000, strokes: [{ peakMs: 6500, speed: 6 }] });
  const finishFrame = track.frames.find(({ tMs }) => tMs >= 7000);
  const frames = track.frames.map((frame) => (frame.tMs < 7000 ? frame : { ...finishFrame, tMs: frame.tMs }));

  expect(isSuspected({ ...track, frames })).toBe(false);
});

test('a clip that is too short for a slowed stroke is not suspected', () => {
  const slowedTrack = slowTrack(generatePlayerTrack({ fps: 120 }), 4);

  expect(isSuspected(trimTrack(slowedTrack, { startMs: 7000, endMs: 9000 }))).toBe(false);
});
