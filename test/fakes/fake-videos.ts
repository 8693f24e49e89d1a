import type { PoseTrack } from '@/src/analysis/pose-track';
import { ServiceError } from '@/src/services/service-error';

import type { FakeFileStorage } from './fake-file-storage';

/** A fake video file contains only the index of its pose track, so the track follows the file when it moves. */
export interface FakeVideos {
  /** Returns the file's URI. A null `track` gives a file that is not a video. */
  createTemporaryVideo(track: PoseTrack | null, directory?: string): string;
  /** Throws the `video-unreadable` `ServiceError` when the file is missing or is not a video. */
  getTrack(videoUri: string): PoseTrack;
}

export function createFakeVideos(fileStorage: FakeFileStorage): FakeVideos {
  const tracks: (PoseTrack | null)[] = [];
  return {
    createTemporaryVideo(track, directory = '') {
      const trackIndex = tracks.push(track) - 1;
      const uri = fileStorage.createTemporaryUri(`${directory}video-${trackIndex}.mp4`);
      fileStorage.temporaryFiles.set(uri, new Uint8Array(Uint32Array.of(trackIndex).buffer));
      return uri;
    },

    getTrack(videoUri) {
      const bytes = fileStorage.readUri(videoUri);
      const track = bytes && tracks[new Uint32Array(bytes.buffer)[0]];
      if (!track)
        throw new ServiceError('video-unreadable', `No readable video exists at videoUri=${videoUri}`);
      return track;
    },
  };
}
