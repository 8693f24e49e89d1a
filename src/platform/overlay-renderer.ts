import { File, FileMode } from 'expo-file-system';

import type { ExportRequest, StrokeMediaModule } from '@/modules/stroke-media';
import type { OverlayRenderer } from '@/src/services/overlay-renderer';
import { throwIfAborted } from '@/src/services/service-error';

import { writeDisplayLists } from './display-list-writer';
import { deleteIfExists, writeFile } from './file-operations';
import { convertStrokeMediaError } from './native-errors';
import { createTemporaryUri } from './temporary-files';

export function createOverlayRenderer(strokeMedia: StrokeMediaModule): OverlayRenderer {
  let renderCount = 0;
  return {
    async renderVideo({ videoUri, outputUri, displayLists, onProgress, signal }) {
      renderCount += 1;
      const displayListFile = new File(createTemporaryUri(`display-lists-${renderCount}.bin`));
      try {
        deleteIfExists(displayListFile);
        const appendBytes = (bytes: Uint8Array): void => writeFile(displayListFile, bytes, FileMode.Append);
        const stringTable = await writeDisplayLists(displayLists, appendBytes, signal);
        const request = { videoUri, outputUri, displayListUri: displayListFile.uri, stringTable };
        await runExport(strokeMedia, request, onProgress, signal);
      } catch (error) {
        throw convertStrokeMediaError(error, 'export-failed');
      } finally {
        deleteIfExists(displayListFile);
      }
    },
  };
}

async function runExport(
  strokeMedia: StrokeMediaModule,
  request: ExportRequest,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  const cancelExport = (): Promise<void> => strokeMedia.cancelExport(request.outputUri);
  signal.addEventListener('abort', cancelExport);
  const subscription = strokeMedia.addListener('onExportProgress', ({ outputUri, fraction }) => {
    if (outputUri === request.outputUri) onProgress(fraction);
  });
  try {
    await strokeMedia.exportVideo(request);
  } finally {
    subscription.remove();
    signal.removeEventListener('abort', cancelExport);
  }
  // The export can complete before the cancellation reaches native code.
  throwIfAborted(signal);
}
