import { PRIMITIVE_KIND_CODES, RECORD_VALUE_COUNT } from '@/modules/stroke-media/display-list-format';
import type { Primitive, TimedDisplayList } from '@/src/overlay/primitives';

const PARAMETERS_OFFSET = 5;
const OPAQUE_ALPHA = 255;

interface ParsedColor {
  rgb: number;
  alpha: number;
}

/**
 * Encodes `displayLists` as records of the native module's display-list format. Each new text is added to
 * `stringIndexes`, whose keys in insertion order are the string table.
 */
export function encodeDisplayLists(
  displayLists: readonly TimedDisplayList[],
  stringIndexes: Map<string, number>,
): Uint8Array {
  const recordCount = displayLists.reduce((count, { primitives }) => count + primitives.length, 0);
  // Every iOS and Android device is little-endian, so the array's bytes need no conversion.
  const values = new Float32Array(recordCount * RECORD_VALUE_COUNT);
  const parsedColors: Record<string, ParsedColor> = {};
  let offset = 0;
  for (const { startMs, endMs, primitives } of displayLists) {
    for (const primitive of primitives) {
      const { kind, color } = primitive;
      parsedColors[color] ??= parseColor(color);
      const { rgb, alpha } = parsedColors[color];
      values[offset] = startMs;
      values[offset + 1] = endMs;
      values[offset + 2] = PRIMITIVE_KIND_CODES[kind];
      values[offset + 3] = rgb;
      values[offset + 4] = alpha;
      values.set(encodeParameters(primitive, stringIndexes), offset + PARAMETERS_OFFSET);
      offset += RECORD_VALUE_COUNT;
    }
  }
  return new Uint8Array(values.buffer);
}

/** `color` is `#RRGGBB` or `#RRGGBBAA`. */
function parseColor(color: string): ParsedColor {
  return {
    rgb: parseInt(color.slice(1, 7), 16),
    alpha: color.length > 7 ? parseInt(color.slice(7), 16) : OPAQUE_ALPHA,
  };
}

function encodeParameters(primitive: Primitive, stringIndexes: Map<string, number>): number[] {
  switch (primitive.kind) {
    case 'line':
      return [primitive.x1, primitive.y1, primitive.x2, primitive.y2, primitive.strokeWidth];
    case 'circle':
      return [primitive.x, primitive.y, primitive.radius];
    case 'rectangle':
      return [primitive.x, primitive.y, primitive.width, primitive.height, primitive.cornerRadius];
    case 'text':
      return [primitive.x, primitive.y, primitive.fontSize, internString(primitive.text, stringIndexes)];
  }
}

function internString(text: string, stringIndexes: Map<string, number>): number {
  const index = stringIndexes.get(text) ?? stringIndexes.size;
  stringIndexes.set(text, index);
  return index;
}
