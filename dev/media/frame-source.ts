import { VideoSampleSink, type InputVideoTrack } from 'mediabunny';

import type { FrameReaderOptions, FrameSource, VideoFrame } from '@/src/services/frame-source';
import { ServiceError } from '@/src/services/service-error';

import { decodedFramesByUri } from './decoded-frames';
import { openVideoTrack } from './video-track';

async function* decodeFrames(
  videoUri: string,
  track: InputVideoTrack,
  { startMs, minIntervalMs }: FrameReaderOptions,
): AsyncGenerator<VideoFrame, undefined> {
  const frameUri = `frame:${crypto.randomUUID()}`;
  let minTimeMs = startMs;
  try {
    for await (const videoSample of new VideoSampleSink(track).samples(startMs / 1000)) {
      try {
        const tMs = Math.round(videoSample.timestamp * 1000);
        if (tMs < minTimeMs) continue;
        minTimeMs = tMs + Math.max(minIntervalMs, 1);
        decodedFramesByUri.set(frameUri, { videoUri, videoSample });
        yield { frameUri, tMs };
      } finally {
        decodedFramesByUri.delete(frameUri);
        videoSample.close();
      }
    }
  } catch (error) {
    throw new ServiceError('decoder-failed', `Decoding failed near tMs=${minTimeMs}`, { cause: error });
  }
}

/** Decodes with WebCodecs, so frames have their presentation timestamps and rotation metadata. */
export const frameSource: FrameSource = {
  async getVideoInfo(videoUri) {
    const track = await openVideoTrack(videoUri);
    try {
      return {
        width: await track.getDisplayWidth(),
        height: await track.getDisplayHeight(),
        durationMs: Math.round((await track.computeDuration()) * 1000),
        nominalFps: (await track.computePacketStats()).averagePacketRate,
        hasAudio: await track.hasPairableAudioTrack(),
      };
    } finally {
      track.input.dispose();
    }
  },

  async openFrameReader(videoUri, options) {
    const track = await openVideoTrack(videoUri);
    const frames = decodeFrames(videoUri, track, options);
    return {
      readNextFrame: async () => (await frames.next()).value ?? null,
      async close() {
        await frames.return(undefined);
        track.input.dispose();
      },
    };
  },
};
