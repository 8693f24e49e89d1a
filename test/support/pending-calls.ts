import type { FakeServices } from '@/test/fakes/fake-services';

export const ESTIMATE_DELAY_MS = 100;

/** Delays each pose estimate by `ESTIMATE_DELAY_MS`, until the returned spy is restored. */
export function delayEstimates({ poseEstimator }: FakeServices) {
  const { estimate } = poseEstimator;
  return jest.spyOn(poseEstimator, 'estimate').mockImplementation(async (frameUri, tMs) => {
    await new Promise((resolve) => setTimeout(resolve, ESTIMATE_DELAY_MS));
    return estimate(frameUri, tMs);
  });
}

/** Keeps the next confirmation pending, and returns a function that confirms it. */
export function deferConfirmation({ systemDialogs }: FakeServices) {
  let resolveConfirmation: (isConfirmed: boolean) => void = () => {
    throw new Error('Expected a pending confirmDestructiveAction call, got none');
  };
  systemDialogs.confirmDestructiveAction = () =>
    new Promise((resolve) => {
      resolveConfirmation = resolve;
    });
  return () => resolveConfirmation(true);
}
