import type { PoseTrack } from '@/src/analysis/pose-track';
import type { VideoPicker } from '@/src/services/video-picker';

import type { FakeVideos } from './fake-videos';

export interface FakeVideoPicker extends VideoPicker {
  /** Sets the clip of the next pick. A null `track` gives a file that is not a video. */
  enqueueClip(track: PoseTrack | null): void;
}

/** With no clip enqueued, a pick behaves as if the player dismissed the picker. */
export function createFakeVideoPicker(videos: FakeVideos): FakeVideoPicker {
  const tracks: (PoseTrack | null)[] = [];
  return {
    enqueueClip(track) {
      tracks.push(track);
    },
    async pickVideo() {
      const track = tracks.shift();
      return track === undefined ? null : { uri: videos.createTemporaryVideo(track), fileName: 'clip.mp4' };
    },
  };
}
