import { SERIES_NAMES } from '@/src/analysis/frame-samples';
import { createRecord } from '@/src/analysis/records';

import { decodeMetricFile, encodeMetricFile } from './metric-codec';
import { CorruptDataError } from './storage-errors';

const metrics = createRecord(SERIES_NAMES, (_, seriesIndex) => Float32Array.of(seriesIndex, NaN, 0.5));

test('decodes each series with its missing values', () => {
  expect(decodeMetricFile(encodeMetricFile(metrics))).toEqual(metrics);
});

test('throws CorruptDataError for a truncated file', () => {
  expect(() => decodeMetricFile(encodeMetricFile(metrics).subarray(0, -4))).toThrow(CorruptDataError);
});
