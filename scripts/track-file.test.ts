import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generatePlayerTrack } from '@/test/fixtures/player-track';
import { readTrackFile } from './track-file';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'track-file-'));
const filePath = join(temporaryDirectory, 'track.json');
const track = generatePlayerTrack({ strokes: [], durationMs: 100 });

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test('reads a valid track', () => {
  writeFileSync(filePath, JSON.stringify(track));

  expect(readTrackFile(filePath)).toEqual(track);
});

test.each([
  ['malformed JSON', '{', /track\.json: .*JSON/],
  ['a missing field', JSON.stringify({ ...track, frames: [{ tMs: 0 }] }), /track\.json: frames\.0\.people/],
  [
    'descending times',
    JSON.stringify({ ...track, frames: [...track.frames].reverse() }),
    /track\.json: .*ascending/,
  ],
])('names the file and the cause for %s', (_, content, expectedMessage) => {
  writeFileSync(filePath, content);

  expect(() => readTrackFile(filePath)).toThrow(expectedMessage);
});

test('names a file that does not exist', () => {
  expect(() => readTrackFile(join(temporaryDirectory, 'missing.json'))).toThrow(/missing\.json: .*ENOENT/);
});
