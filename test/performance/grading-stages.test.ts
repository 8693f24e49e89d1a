import * as analysis from '@/src/analysis/analyze-samples';
import { createLaunch, runImport } from '@/test/reliability/analysis-actions';
import { getSessions } from '@/test/support/device-sessions';
import { listStoredData } from '@/test/support/stored-data';

const { analyzeSamplesInStages } = analysis;

/** The simulated duration of each stage, which is typical of a 5-minute clip. */
const STAGE_DURATION_MS = 40;

/** Queues a touch event as a macrotask in each grading stage. Returns the log of both, in execution order. */
function queueTouchInEachStage(onTouch = () => {}) {
  const events: string[] = [];
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  jest.spyOn(analysis, 'analyzeSamplesInStages').mockImplementation(function* (samples, options) {
    const stages = analyzeSamplesInStages(samples, options);
    let stage = stages.next();
    while (!stage.done) {
      events.push('stage');
      nowMs += STAGE_DURATION_MS;
      setTimeout(() => {
        events.push('touch');
        onTouch();
      }, 0);
      yield;
      stage = stages.next();
    }
    return stage.value;
  });
  return events;
}

/** At least five stages, each followed by its touch event. */
const ALTERNATING_EVENTS = /^(stage touch ?){5,}$/;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('grading handles a touch between every two stages', async () => {
  const events = queueTouchInEachStage();

  await runImport(await createLaunch());

  expect(events.join(' ')).toMatch(ALTERNATING_EVENTS);
});

test('re-grading handles a touch between every two stages', async () => {
  const launch = await createLaunch();
  await runImport(launch);
  const events = queueTouchInEachStage();

  void launch.library.getState().setSlowMotionFactor(getSessions(launch)[0].id, 2);
  await jest.runAllTimersAsync();

  expect(events.join(' ')).toMatch(ALTERNATING_EVENTS);
});

test('Cancel during a grading stage runs no later stage', async () => {
  const launch = await createLaunch();
  const events = queueTouchInEachStage(() => void launch.analysis.getState().cancelAnalysis());

  await runImport(launch);

  expect(events).toEqual(['stage', 'touch']);
  expect(listStoredData(launch.services)).toEqual([]);
});
