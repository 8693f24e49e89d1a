import { render, screen } from 'expo-router/testing-library';
import { Image } from 'react-native';

import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { getBandRects, layoutChart } from '@/test/support/chart-queries';
import { runExport } from '@/test/support/export-actions';
import { assertNoRemoteSource, installNetworkGuard, NETWORK_APIS } from '@/test/support/network-guard';
import { importClip, pressButton, renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';
import { getSkeletonPoints, loadVideo } from '@/test/support/video-actions';

const track = generateSampleTrack();
let services: FakeServices;
let assertNoNetworkCall: () => void;

beforeEach(() => {
  assertNoNetworkCall = installNetworkGuard();
  services = createFakeServices();
});

describe('acceptance check 12: offline', () => {
  beforeEach(async () => {
    await renderApp(services);
    await importClip(services, track);
  });

  afterEach(() => {
    assertNoNetworkCall();
    assertNoRemoteSource(screen.UNSAFE_root);
  });

  test('imports and analyses a clip, and shows its Overview', () => {
    expect(screen.getByText('4 of 4 swings graded')).toBeOnTheScreen();
  });

  test('shows Video', async () => {
    await selectTab('Video');
    await loadVideo(track.durationMs);

    expect(getSkeletonPoints()).not.toEqual([]);
  });

  test('shows Charts', async () => {
    await selectTab('Charts');
    await screen.findByTestId('wrist-speed-chart');
    layoutChart('wrist-speed-chart');

    expect(getBandRects('wrist-speed-chart')).toHaveLength(4);
  });

  test('shows Strokes', async () => {
    await selectTab('Strokes');

    expect(screen.getByText('Swing 4')).toBeOnTheScreen();
  });

  test('shows Coaching', async () => {
    await selectTab('Coaching');

    expect(screen.queryAllByTestId(/^coaching-(strength|focus)$/).length).toBeGreaterThan(0);
  });

  test('shares the card', async () => {
    await pressButton('Session menu');
    await pressButton('Share card');
    await pressButton('Share');

    expect(services.shareSheet.sharedTestIds).toEqual(['share-card']);
  });

  test('exports the video', async () => {
    await runExport();

    expect(services.photoLibrary.savedVideoUris).toHaveLength(1);
  });
});

// Every call below reaches only a mock, and has no URL.
describe('network guard', () => {
  test.each(NETWORK_APIS)('fails after a call to $name', ({ name, owner, property }) => {
    expect(() => owner[property]()).toThrow('is blocked');

    expect(assertNoNetworkCall).toThrow(name);
  });

  test('fails when the app catches the error of a network call', async () => {
    services.thumbnailGenerator.createThumbnail = async () => new XMLHttpRequest().responseURL;
    await renderApp(services);

    await importClip(services, track);

    expect(assertNoNetworkCall).toThrow('XMLHttpRequest');
  });

  test('fails on an image with a remote source', () => {
    const { UNSAFE_root } = render(<Image source={{ uri: 'https://' }} />);

    expect(() => assertNoRemoteSource(UNSAFE_root)).toThrow('Expected a local source');
  });
});
