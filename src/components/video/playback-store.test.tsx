import type { VideoPlayer } from 'expo-video';

import { packTrackedFrames } from '@/src/analysis/joint-samples';
import { FakeVideoPlayer } from '@/test/fakes/native/video-player';

import { createPlaybackStore } from './playback-store';

const DURATION_MS = 2000;
const SAMPLE_TIMES_MS = [40, 500, 1001, 1500, 1967];

function createPlayback({ isLoaded = true } = {}) {
  const player = new FakeVideoPlayer('file:///video.mp4');
  if (isLoaded) player.completeLoad(DURATION_MS);
  const frames = SAMPLE_TIMES_MS.map((tMs) => ({ tMs, trackId: 0, person: null }));
  const samples = packTrackedFrames(frames, { width: 1280, height: 720 });
  const { getState } = createPlaybackStore(player as unknown as VideoPlayer, {
    durationMs: DURATION_MS,
    samples,
  });
  getState().subscribeToPlayer();
  return { player, getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  [-100, 40],
  [700, 500],
  [800, 1001],
  [9000, 1967],
])('snaps a seek to %i ms to the sample at %i ms', (timeMs, expectedTimeMs) => {
  const { player, getState } = createPlayback();

  getState().seekTo(timeMs);

  expect(getState().timeMs).toBe(expectedTimeMs);
  expect(Math.floor(player.positionMs)).toBe(expectedTimeMs);
});

test('applies the last pending seek when the player loads', async () => {
  const { player, getState } = createPlayback({ isLoaded: false });
  getState().seekTo(500);
  getState().seekTo(1500);

  player.completeLoad(DURATION_MS);
  await jest.advanceTimersByTimeAsync(0);

  expect(Math.floor(player.positionMs)).toBe(1500);
});

test('moves the player to the nearest sample on pause', async () => {
  const { player, getState } = createPlayback();
  getState().play();
  await jest.advanceTimersByTimeAsync(520);

  getState().pause();

  expect(Math.floor(player.positionMs)).toBe(500);
});

test('leaves no animation frame scheduled while paused', async () => {
  const { getState } = createPlayback();
  getState().play();
  await jest.advanceTimersByTimeAsync(100);

  getState().pause();

  expect(jest.getTimerCount()).toBe(0);
});

test('does not start a paused player on a rate change', () => {
  const { player, getState } = createPlayback();

  getState().setRate(0.5);

  expect(player.playing).toBe(false);
});

test('applies a rate change during playback', () => {
  const { player, getState } = createPlayback();
  getState().play();

  getState().setRate(0.5);

  expect(player.playbackRate).toBe(0.5);
});

test('pauses in scrubbing mode when a drag starts', () => {
  const { player, getState } = createPlayback();
  getState().play();

  getState().setScrubbing(true);

  expect(player).toMatchObject({ playing: false, scrubbingModeOptions: { scrubbingModeEnabled: true } });
});

describe('at the end of the video', () => {
  async function playToEnd() {
    const playback = createPlayback();
    playback.getState().play();
    await jest.advanceTimersByTimeAsync(DURATION_MS + 100);
    return playback;
  }

  test('pauses on the last sample', async () => {
    const { getState } = await playToEnd();

    expect(getState()).toMatchObject({ status: 'ready', isPlaying: false, timeMs: 1967 });
  });

  test('replays from the first sample', async () => {
    const { player, getState } = await playToEnd();

    getState().play();
    await jest.advanceTimersByTimeAsync(100);

    expect(Math.floor(player.positionMs)).toBe(140);
  });

  test('stays paused after a seek', async () => {
    const { player, getState } = await playToEnd();

    getState().seekTo(500);

    expect(player.playing).toBe(false);
  });
});

describe('a change by the system', () => {
  test('pauses when the player is interrupted', async () => {
    const { player, getState } = createPlayback();
    getState().play();

    player.pause();
    await jest.advanceTimersByTimeAsync(0);

    expect(getState().isPlaying).toBe(false);
  });

  test('keeps playing while the player buffers', async () => {
    const { player, getState } = createPlayback();
    getState().play();

    player.setStatus('loading');
    await jest.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ status: 'ready', isPlaying: true });
  });

  test('stops a player that starts while the store is paused', async () => {
    const { player } = createPlayback();

    player.play();
    await jest.advanceTimersByTimeAsync(0);

    expect(player.playing).toBe(false);
  });
});
