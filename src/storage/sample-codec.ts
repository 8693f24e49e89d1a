import { VALUES_PER_FRAME, type JointSamples } from '@/src/analysis/joint-samples';

import { decodePackedFile, encodePackedFile, getBytes } from './packed-file';

/** "CCJS" in ASCII, read as a little-endian uint32. The header's dimensions are the frame's width and height. */
const MAGIC_NUMBER = 0x534a4343;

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
  const frameCount = Math.floor(values.length / VALUES_PER_FRAME);
  return {
    frameSize: { width, height },
    frameCount,
    values: values.subarray(0, frameCount * VALUES_PER_FRAME),
  };
}
