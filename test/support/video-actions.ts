import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import type { PoseTrack } from '@/src/analysis/pose-track';
import { TRACK_INSET } from '@/src/components/video/scrubber-scale';
import { createFakeServices } from '@/test/fakes/fake-services';
import type { FakeVideoPlayer } from '@/test/fakes/native/video-player';

import { advanceTime, importClip, renderApp } from './render-app';

const TRACK_WIDTH = 300;

/** Launches the app on a new fake device, and resolves on the Overview of the imported `track`. */
export async function renderImportedClip(track: PoseTrack) {
  const services = createFakeServices();
  await renderApp(services);
  await importClip(services, track);
}

/** Returns the mounted player, also while its tab is hidden. */
export function getVideoPlayer(): FakeVideoPlayer {
  return screen.getByTestId('video-view', { includeHiddenElements: true }).props.player;
}

export function getVideoPlayers(): FakeVideoPlayer[] {
  return screen
    .getAllByTestId('video-view', { includeHiddenElements: true })
    .map(({ props }) => props.player);
}

/** Loads the mounted players, one per duration, and lays out their scrubber. */
export async function loadVideo(...durationsMs: number[]) {
  getVideoPlayers().forEach((player, index) => player.completeLoad(durationsMs[index]));
  const layout = { width: TRACK_WIDTH + 2 * TRACK_INSET };
  fireEvent(screen.getByTestId('scrubber'), 'layout', { nativeEvent: { layout } });
  await advanceTime(0);
}

/** `fraction` is 0 at the start of the track and 1 at its end. */
export async function tapScrubber(fraction: number) {
  const x = TRACK_INSET + fraction * TRACK_WIDTH;
  await act(async () => fireGestureHandler(getByGestureTestId('scrubber-tap'), [{ state: State.ACTIVE, x }]));
}

export async function dragScrubber(fraction: number, finalState: State = State.END) {
  const x = TRACK_INSET + fraction * TRACK_WIDTH;
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE }, { x }, { state: finalState, x }];
  await act(async () => fireGestureHandler(getByGestureTestId('scrubber-pan'), events));
}

/** Returns the end points of the drawn bones, in pixels of the frame. */
export function getSkeletonPoints() {
  return getLinePoints(screen.getByTestId('skeleton-overlay'));
}

/** Returns the end points of the lines in `overlay`, in pixels of the frame. */
export function getLinePoints(overlay: ReturnType<typeof screen.getByTestId>) {
  return overlay
    .findAllByType(Path)
    .filter(({ props }) => props.fill === 'none')
    .flatMap(({ props }) => [...props.d.matchAll(/[ML](\S+) ([\d.-]+)/g)])
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}
