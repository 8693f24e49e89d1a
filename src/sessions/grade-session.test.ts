import { trackPlayer } from '@/src/analysis/analyze-track';
import { NO_CORRECTIONS } from '@/src/analysis/types';
import { generatePlayerTrack } from '@/test/fixtures/player-track';

import { computeAnalysis } from './grade-session';

afterEach(() => jest.restoreAllMocks());

async function countYields(stageDurationMs, peakTimesMs) {
  const samples = trackPlayer(generatePlayerTrack({ strokes: peakTimesMs.map((peakMs) => ({ peakMs })) }));
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += stageDurationMs));
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockClear();
  await computeAnalysis({ id: 'session', handedHint: 'auto' }, samples, NO_CORRECTIONS);
  return setTimeoutSpy.mock.calls.length;
}

test('yields to the event loop once when every stage is short', async () => {
  expect(await countYields(0, [2000])).toBe(1);
});

test('yields to the event loop for each additional swing when stages are long', async () => {
  const singleSwingYieldCount = await countYields(50, [2000]);

  expect(await countYields(50, [2000, 5000, 8000])).toBeGreaterThanOrEqual(singleSwingYieldCount + 2);
});
