import type { AppLifecycle } from '@/src/services/app-lifecycle';
import { throwIfAborted } from '@/src/services/service-error';

import { getFailureCause, type FailureCause } from './failure-cause';

/** How long after a failure that backgrounding caused the lifecycle event may still arrive. */
export const LIFECYCLE_EVENT_TIMEOUT_MS = 500;

/** The failures that occur when the system reclaims the decoder or the GPU from an app. */
const BACKGROUND_FAILURE_CAUSES: FailureCause[] = ['decoder-failed', 'pose-failed', 'video-truncated'];

/**
 * Calls `runAttempt` once the app is active. Leaving the active state aborts `pauseSignal`; an attempt that then
 * rejects, for any reason, is repeated on return to the foreground. Aborting `signal` ends the repetition.
 */
export async function runInForeground(
  appLifecycle: AppLifecycle,
  signal: AbortSignal,
  runAttempt: (pauseSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  while (true) {
    throwIfAborted(signal);
    if (appLifecycle.getState() !== 'active') {
      await waitForStateChange(appLifecycle, signal);
      continue;
    }

    const pauseController = new AbortController();
    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') pauseController.abort();
    });
    try {
      return await runAttempt(pauseController.signal);
    } catch (error) {
      if (BACKGROUND_FAILURE_CAUSES.includes(getFailureCause(error))) await waitForLateLifecycleEvent();
      if (!pauseController.signal.aborted) throw error;
    } finally {
      unsubscribe();
    }
  }
}

/** Resolves when `pauseSignal` shows whether a failure that just occurred was caused by backgrounding. */
export function waitForLateLifecycleEvent(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, LIFECYCLE_EVENT_TIMEOUT_MS));
}

/** Also resolves when `signal` is aborted. */
function waitForStateChange(appLifecycle: AppLifecycle, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe(stopWaiting);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      unsubscribe();
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
