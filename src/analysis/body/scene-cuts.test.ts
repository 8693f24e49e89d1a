import { analyzeTrack, trackPlayer } from '@/src/analysis/analyze-track';
import { readTimeline } from '@/src/analysis/series/timeline';
import { runStages } from '@/src/analysis/stages';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { concatenateTracks, trimTrack } from '@/test/fixtures/track-timing';
import { panCamera, removePlayer } from '@/test/fixtures/track-transforms';
import { buildBodySeries } from './body-series';
import { readJointSeries } from './joint-series';

function findCutTimes(track) {
  const samples = trackPlayer(track);
  const { timesMs, trackIds } = runStages(
    buildBodySeries(runStages(readJointSeries(samples)), readTimeline(samples, 1)),
  ).timeline;
  return [...timesMs].filter((_, index) => trackIds[index] > trackIds[index - 1]);
}

const idleTrack = generatePlayerTrack({ strokes: [], durationMs: 1000 });
const runningTrack = panCamera(idleTrack, 600);

describe('a cut from a backswing to an idle player whose box overlaps', () => {
  const backswingTrack = trimTrack(generatePlayerTrack(), { endMs: 1800 });
  const joinedTrack = concatenateTracks(backswingTrack, panCamera(idleTrack, 60));

  test('starts a new track', () => {
    expect(findCutTimes(joinedTrack)).toEqual([1800]);
  });

  test('starts a new track after a frame without a person', () => {
    expect(findCutTimes(removePlayer(joinedTrack, { startMs: 1800, endMs: 1801 }))).toEqual([1833]);
  });

  test('adds no swing', () => {
    expect(analyzeTrack(removePlayer(joinedTrack, { startMs: 1800, endMs: 1801 })).swings).toEqual([]);
  });
});

test('a fast stroke at 15 fps has no cut', () => {
  expect(findCutTimes(generatePlayerTrack({ fps: 15, strokes: [{ peakMs: 2000, speed: 20 }] }))).toEqual([]);
});

test('a running player who is undetected for 150 ms has no cut', () => {
  expect(findCutTimes(removePlayer(runningTrack, { startMs: 400, endMs: 550 }))).toEqual([]);
});

test('a video that repeats every frame has no cut', () => {
  const frames = runningTrack.frames.map(({ tMs }, index) => ({
    tMs,
    people: runningTrack.frames[index - (index % 2)].people,
  }));

  expect(findCutTimes({ ...runningTrack, frames })).toEqual([]);
});
