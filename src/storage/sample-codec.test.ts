import { getSampleTimeMs, packTrackedFrames } from '@/src/analysis/joint-samples';

import { decodeSampleFile, encodeSampleFile, encodeSampleFrames } from './sample-codec';
import { CorruptDataError, NewerFormatError } from './storage-errors';

function createSamples(timestampsMs: number[]) {
  return packTrackedFrames(
    timestampsMs.map((tMs) => ({ tMs, trackId: 0, person: null })),
    { width: 1280, height: 720 },
  );
}

test('starts the file with the magic number "CCJS"', () => {
  const bytes = encodeSampleFile(createSamples([]));

  expect(String.fromCharCode(...bytes.subarray(0, 4))).toBe('CCJS');
});

test('uses 16 header bytes and 252 bytes a frame', () => {
  expect(encodeSampleFile(createSamples([0, 33]))).toHaveLength(16 + 2 * 252);
});

test('decodes appended frames as one sequence', () => {
  const bytes = Uint8Array.of(
    ...encodeSampleFile(createSamples([0])),
    ...encodeSampleFrames(createSamples([33])),
  );

  expect(decodeSampleFile(bytes)).toEqual(createSamples([0, 33]));
});

test('ignores an incomplete last frame', () => {
  const bytes = encodeSampleFile(createSamples([0, 33]));

  expect(decodeSampleFile(bytes.subarray(0, -1))).toEqual(createSamples([0]));
});

test('decodes bytes at an unaligned offset', () => {
  const bytes = Uint8Array.of(0, ...encodeSampleFile(createSamples([33]))).subarray(1);

  expect(getSampleTimeMs(decodeSampleFile(bytes), 0)).toBe(33);
});

test('throws CorruptDataError for another magic number', () => {
  expect(() => decodeSampleFile(new Uint8Array(16))).toThrow(CorruptDataError);
});

test('throws NewerFormatError for a later format version', () => {
  const bytes = encodeSampleFile(createSamples([0]));
  bytes[4] = 2;

  expect(() => decodeSampleFile(bytes)).toThrow(NewerFormatError);
});

test.each([
  ['NaN', [0, NaN, 66]],
  ['descending', [0, 66, 33]],
  ['repeated', [0, 33, 33]],
  ['negative', [-33, 0]],
  ['infinite', [0, Infinity]],
  ['out-of-range', [0, 1e30]],
])('throws CorruptDataError for %s timestamps', (_, timestampsMs) => {
  const bytes = encodeSampleFile(createSamples(timestampsMs));

  expect(() => decodeSampleFile(bytes)).toThrow(CorruptDataError);
});

test('throws CorruptDataError for a NaN trackId', () => {
  const samples = packTrackedFrames([{ tMs: 0, trackId: NaN, person: null }], { width: 1280, height: 720 });

  expect(() => decodeSampleFile(encodeSampleFile(samples))).toThrow(CorruptDataError);
});

test.each([
  { width: 0, height: 720 },
  { width: 1280, height: 0 },
])('throws CorruptDataError for frameSize=%j', (frameSize) => {
  const bytes = encodeSampleFile({ ...createSamples([0]), frameSize });

  expect(() => decodeSampleFile(bytes)).toThrow(CorruptDataError);
});
