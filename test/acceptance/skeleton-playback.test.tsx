import { screen } from 'expo-router/testing-library';

import { analyzeTrack } from '@/src/analysis/analyze-track';
import type { PoseTrack } from '@/src/analysis/pose-track';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { removePlayer } from '@/test/fixtures/track-transforms';
import { advanceTime, navigateBack, pressButton } from '@/test/support/render-app';
import { renderAnalyzedClip, renderImportedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';
import {
  createJointMatcher,
  dragScrubber,
  getPositionMs,
  getSkeletonPoints,
  loadVideo,
  renderLoadedVideo,
} from '@/test/support/video-actions';

const sampleTrack = generateSampleTrack();
const thirdPeakMs = analyzeTrack(sampleTrack).swings[2].peakMs;

async function importSampleAndLoadVideo() {
  await renderImportedClip(sampleTrack);
  await selectTab('Video');
  await loadVideo(sampleTrack.durationMs);
}

async function pressThirdSwing() {
  await selectTab('Strokes');
  await pressButton(/^Swing 3/);
}

function expectWristDrawnAt(track: PoseTrack, timeMs: number) {
  expect(getSkeletonPoints()).toContainEqual(createJointMatcher(track, 'rightWrist', timeMs));
}

describe('acceptance check 4: skeleton playback', () => {
  test('tracks the player while the video plays', async () => {
    await importSampleAndLoadVideo();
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
    expect(getPositionMs()).toBe(thirdPeakMs);
    expectWristDrawnAt(sampleTrack, thirdPeakMs);
  });

  test('seeks again on a second press of the same swing', async () => {
    await importSampleAndLoadVideo();
    await pressThirdSwing();
    await dragScrubber(0.1);

    await pressThirdSwing();

    expect(getPositionMs()).toBe(thirdPeakMs);
  });
});

test('does not repeat the seek when the Video tab is selected again', async () => {
  await renderLoadedVideo(sampleTrack);
  await pressThirdSwing();
  await dragScrubber(0.1);

  await selectTab('Overview');
  await selectTab('Video');

  expect(getPositionMs()).toBe(2000);
});

test('leaves the session on back navigation after a seek', async () => {
  await renderAnalyzedClip(sampleTrack);
  await pressThirdSwing();

  await navigateBack();

  expect(screen).toHavePathname('/');
});

test('tracks the player while scrubbing a portrait clip', async () => {
  const track = generatePlayerTrack({ width: 720, height: 1280, durationMs: 4000 });
  await renderLoadedVideo(track);

  await dragScrubber(0.5);

  expectWristDrawnAt(track, 2000);
});

test('draws no skeleton where the player is out of the frame', async () => {
  await renderLoadedVideo(removePlayer(generatePlayerTrack({ durationMs: 4000 }), { startMs: 3000 }));

  await dragScrubber(0.9);

  expect(getSkeletonPoints()).toEqual([]);
});
