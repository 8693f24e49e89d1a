import { create } from 'zustand';

import { registerBlob } from '@/dev/storage/blob-registry';
import type { VideoPicker } from '@/src/services/video-picker';

interface PickerState {
  /** Settles the pending `pickVideo` call. Null while the sheet is closed. */
  resolveFile: ((file: Promise<File | null> | null) => void) | null;
}

export const usePickerStore = create<PickerState>(() => ({ resolveFile: null }));

/** Closes the sheet. A null `file` means that the picker was dismissed. */
export function closePicker(file: Promise<File | null> | null): void {
  usePickerStore.getState().resolveFile?.(file);
  usePickerStore.setState({ resolveFile: null });
}

/** Opens the browser's file chooser. Resolves to null when it is cancelled. */
export function chooseVideoFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'video/*';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Opens `VideoPickerSheet`. */
export const videoPicker: VideoPicker = {
  async pickVideo() {
    const file = await new Promise<File | null>((resolveFile) => usePickerStore.setState({ resolveFile }));
    return file && { uri: registerBlob(file), fileName: file.name };
  },
};
