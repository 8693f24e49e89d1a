import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import type { PlaybackStore } from './playback-store';

type VideoParams = { seekMs?: string };

/** Applies the route's `seekMs` parameter, then clears it so that the same value can be requested again. */
export function useSeekRequest(playback: PlaybackStore): void {
  const { seekMs } = useLocalSearchParams<VideoParams>();
  const navigation = useNavigation<NavigationProp<{ video: VideoParams }, 'video'>>();

  useEffect(() => {
    const timeMs = Number(seekMs);
    if (!Number.isFinite(timeMs)) return;
    playback.getState().seekTo(timeMs);
    navigation.setParams({ seekMs: undefined });
  }, [navigation, playback, seekMs]);
}
