import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/src/services/share-sheet';

import { deleteIfExists, writeFile } from './file-operations';
import { createTemporaryUri } from './temporary-files';

export const shareSheet: ShareSheet = {
  async shareViewImage(viewRef) {
    // The capture has the screen's pixel density; `width` and `height` would only resample it. A `tmpfile`
    // result can be written to Android's external cache, which `deleteAllTemporaryFiles` cannot list.
    const base64Image = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const bytes = Uint8Array.from(atob(base64Image), (character) => character.charCodeAt(0));
    // The name is unique, so an app that received an earlier image cannot read this one.
    const file = new File(createTemporaryUri(`CourtCoil-${Date.now()}.png`));
    try {
      writeFile(file, bytes, FileMode.Truncate);
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
    // On Android, the receiving app can read the file after `shareAsync` resolves. The next launch deletes it.
    if (Platform.OS === 'ios') deleteIfExists(file);
  },
};
