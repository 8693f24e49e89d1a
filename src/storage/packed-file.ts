import { assertFormatVersion, FORMAT_VERSION } from './format-version';
import { CorruptDataError } from './storage-errors';

// A packed file is four uint32 values (magic number, format version, two dimensions), then float32 values.
// Typed arrays use the processor's byte order, which is little-endian on every supported device.
const HEADER_LENGTH = 4;
export const HEADER_BYTE_LENGTH = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;

export interface PackedFile {
  dimensions: [number, number];
  values: Float32Array;
}

export function getBytes({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export function encodePackedFile(magicNumber: number, { dimensions, values }: PackedFile): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_LENGTH + values.byteLength);
  bytes.set(getBytes(Uint32Array.of(magicNumber, FORMAT_VERSION, ...dimensions)));
  bytes.set(getBytes(values), HEADER_BYTE_LENGTH);
  return bytes;
}

/** `values` is a view of `bytes`, without any incomplete trailing value. No allocation depends on the header. */
export function decodePackedFile(expectedMagicNumber: number, bytes: Uint8Array): PackedFile {
  if (bytes.length < HEADER_BYTE_LENGTH) {
    throw new CorruptDataError(`Expected a header of ${HEADER_BYTE_LENGTH} bytes, found ${bytes.length}`);
  }
  const isAligned = bytes.byteOffset % Float32Array.BYTES_PER_ELEMENT === 0;
  const { buffer, byteOffset } = isAligned ? bytes : new Uint8Array(bytes);

  const header = new Uint32Array(buffer, byteOffset, HEADER_LENGTH);
  const [magicNumber, formatVersion, firstDimension, secondDimension] = header;
  if (magicNumber !== expectedMagicNumber) {
    throw new CorruptDataError(`Expected magicNumber=${expectedMagicNumber}, found ${magicNumber}`);
  }
  assertFormatVersion(formatVersion, 'a packed file');

  const valueCount = Math.floor((bytes.length - HEADER_BYTE_LENGTH) / Float32Array.BYTES_PER_ELEMENT);
  return {
    dimensions: [firstDimension, secondDimension],
    values: new Float32Array(buffer, byteOffset + HEADER_BYTE_LENGTH, valueCount),
  };
}
