import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

/** Bypasses expo-image's disk cache, whose copy of a local file would outlive the deleted session. */
export function ThumbnailImage(props: Omit<ImageProps, 'cachePolicy'>): ReactElement {
  return <Image {...props} cachePolicy="none" />;
}
