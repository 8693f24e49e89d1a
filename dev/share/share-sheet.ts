import { captureRef } from 'react-native-view-shot';
import { create } from 'zustand';

import type { ShareSheet } from '@/src/services/share-sheet';

/** `imageUri` is null while the sheet is closed. */
export const useSharedImageStore = create<{ imageUri: string | null }>(() => ({ imageUri: null }));

/** Opens `SharedImageSheet`. */
export const shareSheet: ShareSheet = {
  async shareViewImage(viewRef) {
    useSharedImageStore.setState({ imageUri: await captureRef(viewRef, { result: 'data-uri' }) });
  },
};
