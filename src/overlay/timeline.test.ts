import { SERIES_NAMES, type SessionSamples } from '@/src/analysis/frame-samples';
import { packTrackedFrames } from '@/src/analysis/joint-samples';
import { createRecord } from '@/src/analysis/records';
import { createSwing } from '@/test/fixtures/swings';

import type { DisplayList } from './primitives';
import { buildDisplayListAtTime, findSwingAtTime, generateTimedDisplayLists } from './timeline';

const WITH_READOUT = { includeReadout: true };

/** `kneeL` is 100 plus the frame index, so the readout identifies the sample. */
function createSamples(timestampsMs: number[]): SessionSamples {
  const frames = timestampsMs.map((tMs) => ({ tMs, trackId: 0, person: null }));
  return {
    ...packTrackedFrames(frames, { width: 1280, height: 720 }),
    metrics: {
      ...createRecord(SERIES_NAMES, () => new Float32Array(frames.length)),
      kneeL: Float32Array.from(frames, (_, frameIndex) => 100 + frameIndex),
    },
  };
}

function getTexts(displayList: DisplayList) {
  return displayList.filter((primitive) => primitive.kind === 'text').map(({ text }) => text);
}

describe('generateTimedDisplayLists', () => {
  test('ends each interval at the next sample of a variable frame rate', () => {
    const [first, second] = generateTimedDisplayLists(createSamples([0, 17, 117]), []);

    expect([first, second]).toMatchObject([
      { startMs: 0, endMs: 17 },
      { startMs: 17, endMs: 117 },
    ]);
  });

  test('limits an interval to 300 ms before a gap and after the last sample', () => {
    expect([...generateTimedDisplayLists(createSamples([0, 2000]), [])]).toMatchObject([
      { startMs: 0, endMs: 300 },
      { startMs: 2000, endMs: 2300 },
    ]);
  });

  test('announces a swing only from its startMs to its endMs', () => {
    const swing = createSwing({ startMs: 300, peakMs: 1000, endMs: 1500 });

    const displayLists = [...generateTimedDisplayLists(createSamples([299, 300, 1500, 1501]), [swing])];

    const isAnnounced = displayLists.map(({ primitives }) => getTexts(primitives).includes('Swing 1'));
    expect(isAnnounced).toEqual([false, true, true, false]);
  });
});

describe('buildDisplayListAtTime', () => {
  test('draws the last sample at or before timeMs', () => {
    const displayList = buildDisplayListAtTime(createSamples([0, 33, 67]), [], 66, WITH_READOUT);

    expect(getTexts(displayList)).toContain('L 101°');
  });

  test('rounds timeMs as sample times are rounded', () => {
    const displayList = buildDisplayListAtTime(createSamples([0, 33, 67]), [], 2000 / 30, WITH_READOUT);

    expect(getTexts(displayList)).toContain('L 102°');
  });

  test('omits the readout when includeReadout is false', () => {
    expect(buildDisplayListAtTime(createSamples([0]), [], 0, { includeReadout: false })).toEqual([]);
  });

  test.each([0, 100, 132, 133, 432, 433, 1000, 1299, 1300])('equals the exported list at %d ms', (timeMs) => {
    const samples = createSamples([100, 133, 1000]);
    const swings = [createSwing({ peakMs: 1000 })];

    const exportedList = [...generateTimedDisplayLists(samples, swings)].find(
      ({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs,
    );

    expect(buildDisplayListAtTime(samples, swings, timeMs, WITH_READOUT)).toEqual(
      exportedList?.primitives ?? [],
    );
  });
});

describe('findSwingAtTime', () => {
  test('ignores an excluded swing', () => {
    expect(findSwingAtTime([createSwing({ peakMs: 1000, excluded: true })], 1000)).toBeNull();
  });

  test.each([
    [1299, 0],
    [1301, 1],
  ])('selects the nearest peak of overlapping windows at %d ms', (timeMs, expectedIndex) => {
    const swings = [createSwing({ index: 0, peakMs: 1000 }), createSwing({ index: 1, peakMs: 1600 })];

    expect(findSwingAtTime(swings, timeMs)?.index).toBe(expectedIndex);
  });
});
