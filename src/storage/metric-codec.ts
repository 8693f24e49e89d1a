import { SERIES_NAMES, type MetricSeries } from '@/src/analysis/frame-samples';
import { createRecord } from '@/src/analysis/records';

import { decodePackedFile, encodePackedFile } from './packed-file';
import { CorruptDataError } from './storage-errors';

/** "CCMS" in ASCII, read as a little-endian uint32. The header's dimensions are the series and frame counts. */
const MAGIC_NUMBER = 0x534d4343;

export function encodeMetricFile(metrics: MetricSeries): Uint8Array {
  const frameCount = metrics.torsoLen.length;
  const values = new Float32Array(SERIES_NAMES.length * frameCount);
  SERIES_NAMES.forEach((name, seriesIndex) => values.set(metrics[name], seriesIndex * frameCount));
  return encodePackedFile(MAGIC_NUMBER, { dimensions: [SERIES_NAMES.length, frameCount], values });
}

export function decodeMetricFile(bytes: Uint8Array): MetricSeries {
  const { dimensions, values } = decodePackedFile(MAGIC_NUMBER, bytes);
  const [seriesCount, frameCount] = dimensions;
  if (seriesCount !== SERIES_NAMES.length || values.length !== seriesCount * frameCount) {
    throw new CorruptDataError(
      `Expected ${SERIES_NAMES.length} series of frameCount=${frameCount}, found ${values.length} values in ${seriesCount} series`,
    );
  }
  return createRecord(SERIES_NAMES, (_, seriesIndex) =>
    values.subarray(seriesIndex * frameCount, (seriesIndex + 1) * frameCount),
  );
}
