/** Writes the sample clip and its pose track to `dev/assets`. Requires `ffmpeg` with libx264 on the PATH. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { PoseTrack } from '@/src/analysis/pose-track';
import { createScene } from '@/test/fixtures/player/scene';
import {
  generateSampleTrack,
  SAMPLE_PEAK_TIMES_MS,
  SAMPLE_TRACK_OPTIONS,
} from '@/test/fixtures/sample-track';

import { createFrameRenderer } from './sample-clip/frame-renderer';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'dev', 'assets');

function* renderFrames(track: PoseTrack): Generator<Buffer> {
  const renderFrame = createFrameRenderer(createScene(SAMPLE_TRACK_OPTIONS), SAMPLE_PEAK_TIMES_MS);
  // `data()` is a view of the reused canvas, so each frame is copied.
  for (const { tMs } of track.frames) yield Buffer.from(renderFrame(tMs).data());
}

async function writeClip(track: PoseTrack, outputPath: string): Promise<void> {
  const options = [
    '-y -loglevel error',
    `-f rawvideo -pixel_format rgba -video_size ${track.width}x${track.height} -framerate ${track.fps} -i -`,
    '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc bt709',
    `-c:v libx264 -pix_fmt yuv420p -preset slow -tune animation -crf 28 -qcomp 0.85 -g ${track.fps}`,
    '-movflags +faststart',
  ];
  const ffmpeg = spawn('ffmpeg', [...options.join(' ').split(' '), outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(renderFrames(track), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg failed with exitCode=${exitCode}`);
}

/** Rounds every number to one decimal place. */
function serializeTrack(track: PoseTrack): string {
  return JSON.stringify(track, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(1)) : value,
  );
}

async function generateSample(): Promise<void> {
  const track = generateSampleTrack();
  await writeClip(track, path.join(OUTPUT_DIRECTORY, 'sample-clip.mp4'));
  await writeFile(path.join(OUTPUT_DIRECTORY, 'sample-track.json'), `${serializeTrack(track)}\n`);
}

void generateSample();
