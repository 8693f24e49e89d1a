import type { TimedDisplayList } from '@/src/overlay/primitives';
import type { OverlayRenderer } from '@/src/services/overlay-renderer';
import { ServiceError, throwIfAborted, type ServiceErrorCode } from '@/src/services/service-error';

const STEP_COUNT = 10;
const STEP_DURATION_MS = 150;
export const FAKE_RENDER_DURATION_MS = STEP_COUNT * STEP_DURATION_MS;

export interface FakeOverlayRenderer extends OverlayRenderer {
  /** Assign this to fail each render halfway, after the partial file has been written. */
  errorCode: ServiceErrorCode | null;
  completedRenders: { videoUri: string; outputUri: string; displayLists: TimedDisplayList[] }[];
}

/** Writes a stub file instead of an MP4, and reports progress on a timer. */
export function createFakeOverlayRenderer(
  writeFile: (uri: string, bytes: Uint8Array) => void,
): FakeOverlayRenderer {
  const renderer: FakeOverlayRenderer = {
    errorCode: null,
    completedRenders: [],

    async renderVideo({ videoUri, outputUri, displayLists, onProgress, signal }) {
      for (let stepNumber = 1; stepNumber <= STEP_COUNT; stepNumber++) {
        writeFile(outputUri, new Uint8Array(stepNumber));
        await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
        throwIfAborted(signal);
        if (renderer.errorCode && stepNumber > STEP_COUNT / 2) {
          throw new ServiceError(renderer.errorCode, `Injected failure while writing outputUri=${outputUri}`);
        }
        onProgress(stepNumber / STEP_COUNT);
      }
      renderer.completedRenders.push({ videoUri, outputUri, displayLists: [...displayLists] });
    },
  };
  return renderer;
}
