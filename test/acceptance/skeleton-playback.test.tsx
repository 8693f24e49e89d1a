import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import type { PoseTrack } from '@/src/analysis/pose-track';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { removePlayer } from '@/test/fixtures/track-transforms';
import { advanceTime, pressButton } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import {
  dragScrubber,
  getSkeletonPoints,
  getVideoPlayer,
  loadVideo,
  renderImportedClip,
} from '@/test/support/video-actions';

const sampleTrack = generateSampleTrack();
const thirdPeakMs = analyzeTrack(sampleTrack).swings[2].peakMs;

async function openVideo(track: PoseTrack) {
  await renderImportedClip(track);
  await selectTab('Video');
  await loadVideo(track.durationMs);
}

async function pressThirdSwing() {
  await selectTab('Strokes');
  await pressButton(/^Swing 3/);
}

function expectWristDrawnAt(track: PoseTrack, timeMs: number) {
  const { x, y } = track.frames.find(({ tMs }) => tMs === timeMs)!.people[0].joints.rightWrist!;
  expect(getSkeletonPoints()).toContainEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
}

describe('acceptance check 4: skeleton playback', () => {
  test('tracks the player while the video plays', async () => {
    await openVideo(sampleTrack);
    await pressButton('Play');

    await advanceTime(2720);
    expectWristDrawnAt(sampleTrack, 2700);

    await advanceTime(100);
    expectWristDrawnAt(sampleTrack, 2800);
  });

  test('seeks to the peak of swing 3 before the Video tab has mounted', async () => {
    await renderImportedClip(sampleTrack);

    await pressThirdSwing();
    await loadVideo(sampleTrack.durationMs);

    expect(screen.getByRole('tab', { name: 'Video' })).toBeSelected();
    expect(Math.floor(getVideoPlayer().positionMs)).toBe(thirdPeakMs);
    expectWristDrawnAt(sampleTrack, thirdPeakMs);
  });

  test('seeks again on a second press of the same swing', async () => {
    await openVideo(sampleTrack);
    await pressThirdSwing();
    await dragScrubber(0.1);

    await pressThirdSwing();

    expect(Math.floor(getVideoPlayer().positionMs)).toBe(thirdPeakMs);
  });
});

test('does not repeat the seek when the Video tab is selected again', async () => {
  await openVideo(sampleTrack);
  await pressThirdSwing();
  await dragScrubber(0.1);

  await selectTab('Overview');
  await selectTab('Video');

  expect(Math.floor(getVideoPlayer().positionMs)).toBe(2000);
});

test('leaves the session on back navigation after a seek', async () => {
  await renderImportedClip(sampleTrack);
  await pressThirdSwing();

  await act(async () => router.back());

  expect(screen).toHavePathname('/');
});

test('tracks the player while scrubbing a portrait clip', async () => {
  const track = generatePlayerTrack({ width: 720, height: 1280, durationMs: 4000 });
  await openVideo(track);

  await dragScrubber(0.5);

  expectWristDrawnAt(track, 2000);
});

test('draws no skeleton where the player is out of the frame', async () => {
  await openVideo(removePlayer(generatePlayerTrack({ durationMs: 4000 }), { startMs: 3000 }));

  await dragScrubber(0.9);

  expect(getSkeletonPoints()).toEqual([]);
});
