import {
  getSampleTimeMs,
  getTrackId,
  VALUES_PER_FRAME,
  type JointSamples,
} from '@/src/analysis/joint-samples';

import { decodePackedFile, encodePackedFile, getBytes } from './packed-file';
import { CorruptDataError } from './storage-errors';

/** "CCJS" in ASCII, read as a little-endian uint32. The header's dimensions are the frame's width and height. */
const MAGIC_NUMBER = 0x534a4343;

/** About 4.7 hours. A float32 represents every integer up to this value. */
const MAX_TIME_MS = 2 ** 24;

export function encodeSampleFile({ frameSize, values }: JointSamples): Uint8Array {
  return encodePackedFile(MAGIC_NUMBER, { dimensions: [frameSize.width, frameSize.height], values });
}

/** Returns the bytes to append to an existing sample file. */
export function encodeSampleFrames({ values }: JointSamples): Uint8Array {
  return getBytes(values);
}

/** Ignores an incomplete last frame, which an interrupted append leaves. */
export function decodeSampleFile(bytes: Uint8Array): JointSamples {
  const { dimensions, values } = decodePackedFile(MAGIC_NUMBER, bytes);
  const [width, height] = dimensions;
  if (width === 0 || height === 0) {
    throw new CorruptDataError(`Expected a positive frame size, found width=${width}, height=${height}`);
  }
  const frameCount = Math.floor(values.length / VALUES_PER_FRAME);
  const samples: JointSamples = {
    frameSize: { width, height },
    frameCount,
    values: values.subarray(0, frameCount * VALUES_PER_FRAME),
  };
  assertValidTimeline(samples);
  return samples;
}

/** Joints need no check here: `isJointPresent` treats an out-of-range joint as missing. */
function assertValidTimeline(samples: JointSamples): void {
  let minTimeMs = 0;
  for (let frameIndex = 0; frameIndex < samples.frameCount; frameIndex++) {
    const tMs = getSampleTimeMs(samples, frameIndex);
    const trackId = getTrackId(samples, frameIndex);
    const isValid = tMs >= minTimeMs && tMs <= MAX_TIME_MS && Number.isInteger(trackId);
    if (!isValid) {
      throw new CorruptDataError(
        `Expected tMs in [${minTimeMs}, ${MAX_TIME_MS}] and an integer trackId at frameIndex=${frameIndex}, found tMs=${tMs}, trackId=${trackId}`,
      );
    }
    minTimeMs = tMs + 1;
  }
}
