import * as fc from 'fast-check';

import { analyzeSamples } from '@/src/analysis/analyze-samples';
import { getJoint, SERIES_NAMES } from '@/src/analysis/frame-samples';
import { packTrackedFrames, VALUES_PER_FRAME } from '@/src/analysis/joint-samples';
import { JOINT_NAMES } from '@/src/analysis/joints';
import { createRecord } from '@/src/analysis/records';
import { NO_CORRECTIONS } from '@/src/analysis/types';
import { generatePlayerTrack } from '@/test/fixtures/player-track';

import { decodeMetricFile, encodeMetricFile } from './metric-codec';
import { getBytes, HEADER_BYTE_LENGTH } from './packed-file';
import { decodeSampleFile, encodeSampleFile } from './sample-codec';
import { CorruptDataError, NewerFormatError } from './storage-errors';
import { swingsSchema } from './swing-schema';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const FRAME_SIZE = { width: 1280, height: 720 };
const FRAME_BYTE_LENGTH = VALUES_PER_FRAME * Float32Array.BYTES_PER_ELEMENT;
const EMPTY_METRICS = createRecord(SERIES_NAMES, () => new Float32Array(0));

const coordinateArbitrary = fc.float({ min: 0, max: FRAME_SIZE.height, noNaN: true });
const jointArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  conf: fc.float({ min: 0.5, max: 1, noNaN: true }),
});
const personArbitrary = fc.record({
  box: fc.record(createRecord(['x', 'y', 'width', 'height'], () => coordinateArbitrary)),
  joints: fc.record(createRecord(JOINT_NAMES, () => fc.option(jointArbitrary))),
});
const framesArbitrary = fc
  .uniqueArray(
    fc.record({ tMs: fc.nat(300_000), trackId: fc.nat(100), person: fc.option(personArbitrary) }),
    {
      selector: (frame) => frame.tMs,
    },
  )
  .map((frames) => frames.sort((first, second) => first.tMs - second.tMs));
const metricsArbitrary = fc
  .nat(20)
  .chain((length) =>
    fc.record(createRecord(SERIES_NAMES, () => fc.float32Array({ minLength: length, maxLength: length }))),
  );
const bytesArbitrary = fc.uint8Array({ maxLength: 1024, size: 'max' });

function encodeFrames(frames) {
  return encodeSampleFile(packTrackedFrames(frames, FRAME_SIZE));
}

/** Returns null after a typed error, and rethrows any other. */
function tryDecode(decode, bytes) {
  try {
    return decode(bytes);
  } catch (error) {
    if (error instanceof CorruptDataError || error instanceof NewerFormatError) return null;
    throw error;
  }
}

test('a sample round trip preserves every value', () => {
  fc.assert(
    fc.property(framesArbitrary, (frames) => {
      expect(decodeSampleFile(encodeFrames(frames))).toEqual(packTrackedFrames(frames, FRAME_SIZE));
    }),
  );
});

test('a sample round trip preserves null joints', () => {
  fc.assert(
    fc.property(framesArbitrary, fc.nat(JOINT_NAMES.length - 1), (frames, jointIndex) => {
      const metrics = { ...EMPTY_METRICS, swappedJointMask: new Float32Array(frames.length) };
      const samples = { ...decodeSampleFile(encodeFrames(frames)), metrics };

      expect(frames.map((_, frameIndex) => getJoint(samples, frameIndex, jointIndex))).toEqual(
        frames.map(({ person }) => person?.joints[JOINT_NAMES[jointIndex]] ?? null),
      );
    }),
  );
});

test('a sample file that is truncated after its header decodes to its whole frames', () => {
  fc.assert(
    fc.property(framesArbitrary, fc.nat(5 * FRAME_BYTE_LENGTH), (frames, byteCount) => {
      const bytes = encodeFrames(frames).subarray(0, HEADER_BYTE_LENGTH + byteCount);
      const expectedFrames = frames.slice(0, Math.floor(byteCount / FRAME_BYTE_LENGTH));

      expect(decodeSampleFile(bytes)).toEqual(packTrackedFrames(expectedFrames, FRAME_SIZE));
    }),
  );
});

test('a sample file with overwritten values gives a typed error or valid swings', () => {
  const frames = generatePlayerTrack().frames.map(({ tMs, people }) => ({
    tMs,
    trackId: 0,
    person: people[0],
  }));
  const writeArbitrary = fc.tuple(fc.nat(frames.length * VALUES_PER_FRAME - 1), fc.float());

  fc.assert(
    fc.property(fc.array(writeArbitrary, { maxLength: 60, size: 'max' }), (writes) => {
      const corruptSamples = packTrackedFrames(frames, FRAME_SIZE);
      for (const [index, value] of writes) corruptSamples.values[index] = value;
      const samples = tryDecode(decodeSampleFile, encodeSampleFile(corruptSamples));
      fc.pre(samples !== null);

      const { swings } = analyzeSamples(samples, {
        sessionId: 'session',
        handedHint: 'auto',
        corrections: NO_CORRECTIONS,
      });

      expect(swingsSchema.safeParse(swings).error).toBeUndefined();
    }),
  );
});

test('a metric round trip preserves every value, including NaN', () => {
  fc.assert(
    fc.property(metricsArbitrary, (metrics) => {
      expect(decodeMetricFile(encodeMetricFile(metrics))).toEqual(metrics);
    }),
  );
});

describe.each([
  ['decodeSampleFile', encodeFrames([]), (bytes) => [decodeSampleFile(bytes).values]],
  ['decodeMetricFile', encodeMetricFile(EMPTY_METRICS), (bytes) => Object.values(decodeMetricFile(bytes))],
])('%s', (_, emptyFile, decodeArrays) => {
  test('throws a typed error for arbitrary bytes', () => {
    fc.assert(
      fc.property(bytesArbitrary, (bytes) => {
        expect(tryDecode(decodeArrays, bytes)).toBeNull();
      }),
    );
  });

  test('throws a typed error or returns views of the input, whatever dimensions the header declares', () => {
    const magicNumberAndVersion = emptyFile.subarray(0, 8);
    const dimensionArbitrary = fc.oneof(fc.nat(2 ** 32 - 1), fc.constantFrom(1, SERIES_NAMES.length));
    const bodyArbitrary = fc.oneof(
      bytesArbitrary,
      fc.constant(getBytes(new Float32Array(SERIES_NAMES.length))),
    );

    fc.assert(
      fc.property(fc.tuple(dimensionArbitrary, dimensionArbitrary), bodyArbitrary, (dimensions, body) => {
        const bytes = Uint8Array.of(
          ...magicNumberAndVersion,
          ...getBytes(Uint32Array.from(dimensions)),
          ...body,
        );

        const arrays = tryDecode(decodeArrays, bytes) ?? [];

        expect(arrays.filter((array) => array.buffer !== bytes.buffer)).toHaveLength(0);
      }),
    );
  });
});
