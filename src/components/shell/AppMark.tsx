import { Image } from 'expo-image';
import type { ReactElement } from 'react';

const CORNER_RADIUS_RATIO = 0.28;

/** The app icon, as a decoration. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@/assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
