import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

import type { ServiceErrorCode } from '@/src/services/service-error';
import type { PickedVideo, VideoPicker } from '@/src/services/video-picker';

import { listEntries } from './file-operations';
import { findServiceErrorCode, wrapError, type ErrorCodeMap } from './native-errors';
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

export const videoPicker: VideoPicker = {
  async pickVideo() {
    const pickerDirectory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    const existingUris = listEntries(pickerDirectory).map((entry) => entry.uri);
    try {
      return await launchPicker();
    } catch (error) {
      // The code depends on the free space, so it is determined before the failed copy is deleted.
      const code = getPickerErrorCode(error);
      for (const entry of listEntries(pickerDirectory)) {
        if (!existingUris.includes(entry.uri)) entry.delete();
      }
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
