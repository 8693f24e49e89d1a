import type { PoseTrack } from '@/src/analysis/pose-track';
import type { FrameReader, FrameSource } from '@/src/services/frame-source';

export interface FakeFrameSource extends FrameSource {
  openReaders: Set<FrameReader>;
}

export function parseFakeFrameUri(frameUri: string): { videoUri: string; frameIndex: number } {
  const separatorIndex = frameUri.lastIndexOf('#');
  return {
    videoUri: frameUri.slice(0, separatorIndex),
    frameIndex: Number(frameUri.slice(separatorIndex + 1)),
  };
}

/** Yields one numbered frame, `<videoUri>#<frameIndex>`, for each frame of the video's track. */
export function createFakeFrameSource(getTrack: (videoUri: string) => PoseTrack): FakeFrameSource {
  const openReaders = new Set<FrameReader>();
  return {
    openReaders,

    async getVideoInfo(videoUri) {
      const { width, height, durationMs, fps } = getTrack(videoUri);
      return { width, height, durationMs, nominalFps: fps, hasAudio: false };
    },

    async openFrameReader(videoUri, { startMs, minIntervalMs }) {
      const { frames } = getTrack(videoUri);
      let nextIndex = 0;
      let minTimeMs = startMs;
      const reader: FrameReader = {
        async readNextFrame() {
          while (nextIndex < frames.length && frames[nextIndex].tMs < minTimeMs) nextIndex++;
          if (nextIndex === frames.length) return null;
          const frameIndex = nextIndex++;
          const { tMs } = frames[frameIndex];
          minTimeMs = tMs + minIntervalMs;
          return { frameUri: `${videoUri}#${frameIndex}`, tMs };
        },
        async close() {
          openReaders.delete(reader);
        },
      };
      openReaders.add(reader);
      return reader;
    },
  };
}
