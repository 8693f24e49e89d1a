import type { PoseTrack } from '@/src/analysis/pose-track';
import type { VideoPicker } from '@/src/services/video-picker';

import type { FakeVideos } from './fake-videos';

export interface FakeVideoPicker extends VideoPicker {
  /** Sets the clip of the next pick. A null `track` gives a file that is not a video. */
  enqueueClip(track: PoseTrack | null, fileName?: string): void;
}

/** With no clip enqueued, a pick behaves as if the player dismissed the picker. */
export function createFakeVideoPicker(videos: FakeVideos): FakeVideoPicker {
  const clips: { track: PoseTrack | null; fileName: string }[] = [];
  return {
    enqueueClip(track, fileName = 'clip.mp4') {
      clips.push({ track, fileName });
    },
    async pickVideo() {
      const clip = clips.shift();
      return clip ? { uri: videos.createTemporaryVideo(clip.track), fileName: clip.fileName } : null;
    },
  };
}
