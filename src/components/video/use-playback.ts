import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useServices } from '@/src/services/services-context';

import { createPlaybackStore, type PlaybackStore, type PlaybackTimeline } from './playback-store';
import type { TransportStore } from './transport';

/**
 * Creates a player and its controller, and pauses them when the route or the app loses focus.
 * The controller is created once, so a component that changes its video needs a new `key`.
 */
export function usePlayback(
  videoUri: string,
  { isMuted = false, ...timeline }: PlaybackTimeline & { isMuted?: boolean },
): { player: VideoPlayer; playback: PlaybackStore } {
  const player = useVideoPlayer(videoUri, (newPlayer) => configurePlayer(newPlayer, isMuted));
  const [playback] = useState(() => createPlaybackStore(player, timeline));

  useEffect(() => playback.getState().subscribeToPlayer(), [playback]);
  usePauseOnBlur(playback);

  return { player, playback };
}

/** Pauses `playback` when the route or the app loses focus. */
export function usePauseOnBlur(playback: TransportStore): void {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();

  // A `useFocusEffect` cleanup would also run on unmount, when the released player throws on every call.
  useEffect(() => {
    if (!isFocused) playback.getState().pause();
  }, [isFocused, playback]);

  useEffect(() => {
    return appLifecycle.subscribe((state) => {
      if (state !== 'active') playback.getState().pause();
    });
  }, [appLifecycle, playback]);
}

function configurePlayer(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
  // The default mode stops the audio of other apps.
  player.audioMixingMode = 'mixWithOthers';
  // AirPlay would move the video to another display, without the skeleton.
  player.allowsExternalPlayback = false;
  // The default differs between iOS and Android.
  player.preservesPitch = true;
}
