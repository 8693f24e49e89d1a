import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { FakeVideoPlayer } from './video-player';

/** Like the real hook, this releases the player on unmount, before the cleanup of the caller's later effects. */
export function useVideoPlayer(uri: string, setup?: (player: FakeVideoPlayer) => void): FakeVideoPlayer {
  const [player] = useState(() => {
    const newPlayer = new FakeVideoPlayer(uri);
    setup?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

/** Tests read the player from this view's `player` prop. */
export function VideoView(props: ViewProps) {
  return <View {...props} testID="video-view" />;
}
