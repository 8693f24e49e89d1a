import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import type { JointName } from '@/src/analysis/joints';
import type { PoseTrack } from '@/src/analysis/pose-track';
import { TRACK_INSET } from '@/src/components/video/scrubber-scale';
import type { FakeVideoPlayer } from '@/test/fakes/native/video-player';

import { advanceTime } from './render-app';
import { renderAnalyzedClip } from './render-session';

const TRACK_WIDTH = 300;

/** Launches the app on the Video tab of the analysed `track`, with its player loaded. */
export async function renderLoadedVideo(track: PoseTrack) {
  const { services } = await renderAnalyzedClip(track, '/video');
  await loadVideo(track.durationMs);
  return services;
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

export function getPositionMs() {
  return Math.floor(getVideoPlayer().positionMs);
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

/** Returns an asymmetric matcher for the position of the player's joint at `timeMs`, in pixels of the frame. */
export function createJointMatcher(track: PoseTrack, jointName: JointName, timeMs: number) {
  const { x, y } = track.frames.find(({ tMs }) => tMs === timeMs)!.people[0].joints[jointName]!;
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}
