import { formatByteCount } from './byte-count';

test.each([
  [0, '0 MB'],
  [4_230_000, '4.2 MB'],
  [312_400_000, '312 MB'],
  [999_700_000, '1.0 GB'],
  [12_340_000_000, '12.3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
