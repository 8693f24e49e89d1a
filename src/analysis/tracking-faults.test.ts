import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { concatenateTracks, downsampleTrack, trimTrack } from '@/test/fixtures/track-timing';
import { addBystander, panCamera, removePlayer } from '@/test/fixtures/track-transforms';
import { analyzeTrack } from './analyze-track';

const track = generatePlayerTrack({ strokes: [{ peakMs: 4000 }] });
const [cleanSwing] = analyzeTrack(track).swings;
const unchangedSwing = { peakMs: cleanSwing.peakMs, graded: true, score: cleanSwing.score };
/** Matches a score that is less than 5 points from the clean one. */
const similarScore = expect.closeTo(cleanSwing.score, -1);

describe('a player who enters the frame late', () => {
  test('gets the same score', () => {
    expect(analyzeTrack(removePlayer(track, { endMs: 1500 })).swings).toMatchObject([unchangedSwing]);
  });

  test('replaces a distant person as the tracked player', () => {
    const lateTrack = removePlayer(addBystander(track, { scale: 0.3 }), { endMs: 1500 });

    expect(analyzeTrack(lateTrack).swings).toMatchObject([{ score: similarScore }]);
  });
});

test('tracking stays with a player who is undetected for 100 ms beside a larger bystander', () => {
  const bystanderTrack = addBystander(track, { startMs: 500, scale: 1.3 });

  const { swings } = analyzeTrack(removePlayer(bystanderTrack, { startMs: 1000, endMs: 1100 }));

  expect(swings).toMatchObject([unchangedSwing]);
});

test('a swing with confident ankles below the frame is ungraded', () => {
  const croppedTrack = { ...track, height: track.frames[0].people[0].joints.leftKnee.y };

  expect(analyzeTrack(croppedTrack).swings).toMatchObject([
    { graded: false, score: null, untrackedBodyParts: ['legs'] },
  ]);
});

describe('a swing during which the player leaves the frame', () => {
  const rallyTrack = generatePlayerTrack({ strokes: [{ peakMs: 2000, turnDeg: 60 }, { peakMs: 6000 }] });
  const { swings, summary } = analyzeTrack(removePlayer(rallyTrack, { startMs: 6100 }));

  test('is listed as ungraded', () => {
    expect(swings).toMatchObject([{ graded: true }, { graded: false, score: null }]);
  });

  test('is excluded from the median', () => {
    expect(summary).toMatchObject({ swingCount: 2, gradedSwingCount: 1, medianScore: swings[0].score });
  });
});

test('a 2 s clip with one swing gets a similar score', () => {
  const shortTrack = trimTrack(track, { startMs: 3000, endMs: 5000 });

  expect(analyzeTrack(shortTrack).swings).toMatchObject([{ score: similarScore }]);
});

test('a swing that the end of the clip truncates is listed as ungraded', () => {
  expect(analyzeTrack(trimTrack(track, { endMs: 4100 })).swings).toMatchObject([
    { graded: false, score: null },
  ]);
});

test.each([15, 24])('a clip downsampled to %i fps has one graded swing', (fps) => {
  expect(analyzeTrack(downsampleTrack(track, fps)).swings).toMatchObject([{ graded: true }]);
});

test.each([-120, 120])('a camera that pans at %i px/s gives a similar score', (pixelsPerSecond) => {
  expect(analyzeTrack(panCamera(track, pixelsPerSecond)).swings).toMatchObject([{ score: similarScore }]);
});

test('each player of a joined clip keeps their own swing type and arm', () => {
  const nearTrack = generatePlayerTrack({ durationMs: 12_000 });
  const distantTrack = generatePlayerTrack({
    cameraDistanceM: 14,
    strokes: [{ peakMs: 4000, type: 'serve', arm: 'left' }],
  });

  expect(analyzeTrack(concatenateTracks(nearTrack, distantTrack)).swings).toMatchObject([
    { type: 'groundstroke', hittingArm: 'right' },
    { type: 'serve', hittingArm: 'left' },
  ]);
});

test('every swing of a 5-minute clip gets a similar score', () => {
  const longTrack = Array(50).fill(track).reduce(concatenateTracks);

  expect(analyzeTrack(longTrack).swings).toMatchObject(Array(50).fill({ score: similarScore }));
});
