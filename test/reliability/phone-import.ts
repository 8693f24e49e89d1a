import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

import { createFileStorage } from '@/src/platform/file-storage';
import { createFrameSource } from '@/src/platform/frame-source';
import { createPoseEstimator } from '@/src/platform/pose-estimator';
import { videoPicker } from '@/src/platform/video-picker';
import type { Services } from '@/src/services/services';
import { createWorkflowContext } from '@/src/sessions/workflow-context';
import { isJobActive, type AnalysisJob } from '@/src/stores/analysis-job';
import { createAppStores } from '@/src/stores/app-stores';
import { createFakeServices } from '@/test/fakes/fake-services';
import { createCacheFile } from '@/test/fakes/native/file-system';
import { createNativeError } from '@/test/fakes/native/native-error';
import { FakeStrokeMedia, type FakeClip } from '@/test/fakes/native/stroke-media';

// Imports through the phone's adapters. The test file replaces `launchImageLibraryAsync` with a Jest mock.

/** iOS preserves the source's extension in the name of its copy. Android always uses ".mp4". */
function createPickerCopy(sourceFileName: string) {
  const extension = Platform.OS === 'ios' ? sourceFileName.split('.').pop() : 'mp4';
  return createCacheFile(`ImagePicker/copy.${extension}`);
}

/** Makes the picker copy a file to the cache and report it with the values in `asset`. */
export function mockPickedAsset(asset: Partial<ImagePickerAsset> = {}) {
  jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
    const { uri } = createPickerCopy(asset.fileName ?? 'clip.mp4');
    const defaults = { uri, fileName: 'clip.mp4', width: 1280, height: 720, duration: 4000 };
    return { canceled: false, assets: [{ ...defaults, ...asset }] };
  });
}

/** Makes the picker reject with `nativeCode`. Only iOS's failed download leaves no file in the cache. */
export function mockPickerFailure(nativeCode: string) {
  jest.mocked(launchImageLibraryAsync).mockImplementation(async () => {
    if (nativeCode !== 'ERR_FAILED_TO_READ_VIDEO') createPickerCopy('clip.mp4');
    throw createNativeError(nativeCode);
  });
}

export function createPhoneServices(strokeMedia: FakeStrokeMedia): Services {
  return {
    ...createFakeServices(),
    fileStorage: createFileStorage(strokeMedia),
    frameSource: createFrameSource(strokeMedia),
    poseEstimator: createPoseEstimator(strokeMedia),
    thumbnailGenerator: { createThumbnail: async () => createCacheFile('VideoThumbnails/frame.jpg').uri },
    videoPicker,
  };
}

/** Resolves to the job once it has ended. */
export async function runPhoneImport(services: Services): Promise<AnalysisJob> {
  const { analysis, library } = createAppStores(services);
  await library.getState().loadLibrary();
  return new Promise((resolve) => {
    analysis.subscribe(({ job }) => {
      if (!isJobActive(job)) resolve(job);
    });
    void analysis.getState().importVideo();
  });
}

/** Imports `clip` and returns what was stored. Throws unless the analysis completes. */
export async function importPhoneClip(clip: FakeClip) {
  const services = createPhoneServices(new FakeStrokeMedia(clip));
  const job = await runPhoneImport(services);
  if (job.status !== 'completed') throw new Error(`Expected a completed job, found ${JSON.stringify(job)}`);
  const swings = await createWorkflowContext(services).repository.readSwings(job.session);
  return { session: job.session, swings };
}
