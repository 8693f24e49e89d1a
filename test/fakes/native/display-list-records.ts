import { RECORD_VALUE_COUNT } from '@/modules/stroke-media/display-list-format';

const VALUE_BYTE_COUNT = Float32Array.BYTES_PER_ELEMENT;

/** Splits a display-list file into records, reading it as native code does. Throws on a partial record. */
export function decodeRecords(bytes: Uint8Array): number[][] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const records: number[][] = [];
  for (let offset = 0; offset < bytes.byteLength; offset += RECORD_VALUE_COUNT * VALUE_BYTE_COUNT) {
    records.push(
      Array.from({ length: RECORD_VALUE_COUNT }, (_, index) =>
        view.getFloat32(offset + index * VALUE_BYTE_COUNT, true),
      ),
    );
  }
  return records;
}
