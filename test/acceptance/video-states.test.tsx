import { act, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { createSwing } from '@/test/fixtures/swings';
import { pressButton, renderApp } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';
import { storeSession } from '@/test/support/store-session';
import { getVideoPlayer, loadVideo } from '@/test/support/video-actions';

describe('before the player has loaded', () => {
  const track = generatePlayerTrack();

  beforeEach(() => renderAnalyzedClip(track, '/video'));

  test('shows a loading state instead of the skeleton', () => {
    expect(screen.getByText('Loading your video…')).toBeOnTheScreen();
    expect(screen.queryByTestId('skeleton-overlay')).toBeNull();
  });

  test('disables Play', () => {
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  test('reports a player error', async () => {
    await act(async () => getVideoPlayer().setStatus('error'));

    expect(screen.getByText("Couldn't play this video")).toBeOnTheScreen();
  });

  test('plays after a retry of a player error', async () => {
    await act(async () => getVideoPlayer().setStatus('error'));

    await pressButton('Try again');
    await loadVideo(track.durationMs);
    await pressButton('Play');

    expect(getVideoPlayer().playing).toBe(true);
  });
});

test('reports a missing video file', async () => {
  const services = createFakeServices();
  const session = await storeSession(services, [createSwing()]);
  await renderApp(services, `/session/${session.id}`);

  await selectTab('Video');

  expect(screen.getByText('This video is missing')).toBeOnTheScreen();
});

test('plays without a skeleton when the samples are unreadable', async () => {
  const services = createFakeServices();
  const session = await storeSession(services, [createSwing()]);
  await services.fileStorage.writeBytes(session.videoPath, new Uint8Array(1));
  await renderApp(services, `/session/${session.id}/video`);

  await loadVideo(session.durationMs);
  await pressButton('Play');

  expect(screen.getByText("Couldn't load the skeleton")).toBeOnTheScreen();
  expect(getVideoPlayer().playing).toBe(true);
});
