import { decodeRecords } from '@/test/fakes/native/display-list-records';

import { encodeDisplayLists } from './display-list-encoder';

const color = '#FF3D00';
const LINE = { kind: 'line', x1: 0.125, y1: 0.25, x2: 0.5, y2: 0.75, strokeWidth: 0.0625, color };
const CIRCLE = { kind: 'circle', x: 0.125, y: 0.25, radius: 0.0625, color };
const RECTANGLE = {
  kind: 'rectangle',
  x: 0.125,
  y: 0.25,
  width: 0.5,
  height: 0.75,
  cornerRadius: 0.0625,
  color,
};
const TEXT = { kind: 'text', x: 0.125, y: 0.25, fontSize: 0.0625, text: 'Knee 142°', color };

function encodeRecords(primitives, stringIndexes = new Map()) {
  return decodeRecords(encodeDisplayLists([{ startMs: 299_983, endMs: 300_001, primitives }], stringIndexes));
}

test.each([
  { primitive: LINE, kindCode: 0, parameters: [0.125, 0.25, 0.5, 0.75, 0.0625] },
  { primitive: CIRCLE, kindCode: 1, parameters: [0.125, 0.25, 0.0625, 0, 0] },
  { primitive: RECTANGLE, kindCode: 2, parameters: [0.125, 0.25, 0.5, 0.75, 0.0625] },
  { primitive: TEXT, kindCode: 3, parameters: [0.125, 0.25, 0.0625, 0, 0] },
])('encodes a $primitive.kind as one little-endian record', ({ primitive, kindCode, parameters }) => {
  expect(encodeRecords([primitive])).toEqual([[299_983, 300_001, kindCode, 0xff3d00, 255, ...parameters]]);
});

test.each([
  ['#FFFFFF', 0xffffff, 255],
  ['#00E67699', 0x00e676, 0x99],
  ['#00000100', 0x000001, 0],
])('encodes the colour %s exactly', (color, expectedRgb, expectedAlpha) => {
  const [record] = encodeRecords([{ ...CIRCLE, color }]);

  expect(record.slice(3, 5)).toEqual([expectedRgb, expectedAlpha]);
});

test('orders records by time, then by drawing order', () => {
  const displayLists = [
    { startMs: 0, endMs: 33, primitives: [RECTANGLE, LINE] },
    { startMs: 33, endMs: 67, primitives: [] },
    { startMs: 67, endMs: 100, primitives: [CIRCLE] },
  ];

  const records = decodeRecords(encodeDisplayLists(displayLists, new Map()));

  expect(records.map((record) => record.slice(0, 3))).toEqual([
    [0, 33, 2],
    [0, 33, 0],
    [67, 100, 1],
  ]);
});

test('gives a repeated text the same string index', () => {
  const stringIndexes = new Map();

  const records = encodeRecords([TEXT, { ...TEXT, text: 'CourtCoil' }, TEXT], stringIndexes);

  expect(records.map((record) => record[8])).toEqual([0, 1, 0]);
  expect([...stringIndexes.keys()]).toEqual(['Knee 142°', 'CourtCoil']);
});
