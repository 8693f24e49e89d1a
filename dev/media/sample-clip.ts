import type { Person } from '@/src/analysis/joints';
import type { PoseTrack } from '@/src/analysis/pose-track';

/** IndexedDB preserves a `File`'s name, and no file from disk has a slash in its name. */
const SAMPLE_FILE_NAME = 'sample/sample-clip.mp4';

/** Without a delay, the analysis ends in a second, before its progress and Cancel button can be tried. */
const REPLAY_DELAY_MS = 100;
const FRAMES_PER_DELAY = 20;

let sampleTrack: PoseTrack | undefined;

async function fetchSampleAsset(fileName: string): Promise<Response> {
  const response = await fetch(`/static/sample/${fileName}`);
  if (!response.ok) throw new Error(`GET ${response.url} returned status=${response.status}`);
  return response;
}

export async function fetchSampleClip(): Promise<File> {
  const response = await fetchSampleAsset('sample-clip.mp4');
  return new File([await response.blob()], SAMPLE_FILE_NAME, { type: 'video/mp4' });
}

export function isSampleClip(video: Blob): boolean {
  return video instanceof File && video.name === SAMPLE_FILE_NAME;
}

/** Returns the people at `tMs` in the pose track from which the sample clip was rendered. */
export async function replaySampleTrack(tMs: number): Promise<Person[]> {
  if (!sampleTrack) {
    const response = await fetchSampleAsset('sample-track.json');
    sampleTrack = (await response.json()) as PoseTrack;
  }
  const frameIndex = Math.round((tMs / 1000) * sampleTrack.fps);
  if (frameIndex % FRAMES_PER_DELAY === 0)
    await new Promise((resolve) => setTimeout(resolve, REPLAY_DELAY_MS));
  return sampleTrack.frames[frameIndex].people;
}
