import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/src/services/photo-library';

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
    await Asset.create(videoUri).catch(throwWriteError);
  },
};
