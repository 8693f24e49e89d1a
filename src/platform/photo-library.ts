import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/src/services/photo-library';

import { wrapError } from './native-errors';
import { throwWriteError } from './storage-errors';

/** From this Android API level, an app adds to the media store without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

export const photoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
    const writeOnly = true;
    const { granted } = await requestPermissionsAsync(writeOnly, []);
    return granted;
  },

  async saveVideo(videoUri) {
    try {
      // Passing an album, or calling a getter of the returned asset, would require read access.
      await Asset.create(videoUri);
    } catch (error) {
      // The copy of a large video can fail while the disk is far from full.
      if (Paths.availableDiskSpace < new File(videoUri).size) throw wrapError('storage-full', error);
      throwWriteError(error);
    }
  },
};
