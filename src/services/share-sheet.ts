import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ShareSheet {
  /**
   * Captures the view as a PNG and opens the system share sheet with it. Resolves when the sheet closes, also
   * when the player cancels. The view must be laid out and have `collapsable={false}`.
   */
  shareViewImage(viewRef: RefObject<View | null>): Promise<void>;
}
