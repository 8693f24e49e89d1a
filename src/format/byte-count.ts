import { formatNumber } from './numbers';

/** Formats a size in decimal units, as the storage settings of iOS and Android do: `4.2 MB`, `1.3 GB`. */
export function formatByteCount(byteCount: number): string {
  const megabyteCount = byteCount / 1e6;
  if (Math.round(megabyteCount) >= 1000) return formatNumber(megabyteCount / 1000, 1, ' GB');
  return formatNumber(megabyteCount, byteCount > 0 && megabyteCount < 10 ? 1 : 0, ' MB');
}
