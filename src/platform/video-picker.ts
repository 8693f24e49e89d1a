import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { ServiceErrorCode } from '@/src/services/service-error';
import type { PickedVideo, VideoPicker } from '@/src/services/video-picker';

import { listEntries } from './file-operations';
import { findServiceErrorCode, getNativeErrorCode, wrapError, type ErrorCodeMap } from './native-errors';
import { isStorageFullError } from './storage-errors';
import { PICKER_DIRECTORY_NAME } from './temporary-files';

/** expo-image-picker's codes name the step that failed. Each maps to the usual cause of that failure. */
const PICKER_ERROR_CODES: ErrorCodeMap = {
  // iOS: Photos did not provide the file, as with an iCloud clip while offline.
  ERR_FAILED_TO_READ_VIDEO: 'video-not-downloaded',
  // iOS: Photos provided the file, and copying it to the cache failed.
  ERR_FAILED_TO_PICK_VIDEO: 'storage-full',
  // Android: despite its name, this wraps the FileNotFoundException of a provider that cannot open the clip.
  ERR_FAILED_TO_WRITE_FILE: 'video-not-downloaded',
};

/**
 * The iOS and Android codes for a complete copy whose size or duration the picker cannot read. They do not
 * distinguish a damaged file from an audio-only file or from a playable video without that metadata.
 */
const METADATA_ERROR_CODES = ['ERR_FAILED_TO_READ_VIDEO_SIZE', 'ERR_FAILED_TO_EXTRACT_VIDEO_METADATA'];

export const videoPicker: VideoPicker = {
  async pickVideo() {
    const pickerDirectory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    const existingUris = listEntries(pickerDirectory).map((entry) => entry.uri);
    try {
      return await launchPicker();
    } catch (error) {
      const copy = listEntries(pickerDirectory).find((entry) => !existingUris.includes(entry.uri));
      // `FrameSource.getVideoInfo` reads the metadata itself, and rejects with the specific cause.
      if (copy && METADATA_ERROR_CODES.includes(getNativeErrorCode(error))) {
        return { uri: copy.uri, fileName: copy.name };
      }
      // The code depends on the free space, so it is determined before the failed copy is deleted.
      const code = getPickerErrorCode(error);
      copy?.delete();
      throw wrapError(code, error);
    }
  },
};

async function launchPicker(): Promise<PickedVideo | null> {
  // With these options the picker needs no permission and does not transcode.
  const result = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  if (result.canceled) return null;
  const [{ uri, fileName }] = result.assets;
  return { uri, fileName: fileName ?? Paths.basename(uri) };
}

function getPickerErrorCode(error: unknown): ServiceErrorCode {
  if (isStorageFullError(error)) return 'storage-full';
  return findServiceErrorCode(error, PICKER_ERROR_CODES) ?? 'video-unreadable';
}
