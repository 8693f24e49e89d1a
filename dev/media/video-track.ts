import { ALL_FORMATS, BlobSource, Input, type InputVideoTrack } from 'mediabunny';

import { getBlob } from '@/dev/storage/blob-registry';
import { ServiceError } from '@/src/services/service-error';

const DURATION_TOLERANCE_SECONDS = 0.5;

async function isTruncated(input: Input): Promise<boolean> {
  const declaredSeconds = (await input.getDurationFromMetadata()) ?? 0;
  return declaredSeconds - (await input.computeDuration()) > DURATION_TOLERANCE_SECONDS;
}

async function getDecodableTrack(input: Input): Promise<InputVideoTrack> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    const hasAudio = (await input.getPrimaryAudioTrack()) !== null;
    throw new ServiceError(
      hasAudio ? 'video-track-missing' : 'video-unreadable',
      'The file has no video track',
    );
  }
  if (await isTruncated(input)) {
    throw new ServiceError('video-unreadable', 'The file ends before the duration in its metadata');
  }
  if (!(await track.canDecode())) {
    throw new ServiceError('video-unsupported', `No decoder for codec=${await track.getInternalCodecId()}`);
  }
  return track;
}

/** Rejects with the `ServiceError` that names the cause. The caller disposes `track.input`. */
export async function openVideoTrack(videoUri: string): Promise<InputVideoTrack> {
  const input = new Input({ source: new BlobSource(getBlob(videoUri)), formats: ALL_FORMATS });
  try {
    return await getDecodableTrack(input);
  } catch (error) {
    input.dispose();
    if (error instanceof ServiceError) throw error;
    throw new ServiceError('video-unreadable', `Cannot parse videoUri=${videoUri}`, { cause: error });
  }
}
