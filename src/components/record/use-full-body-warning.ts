import { useEffect, useState } from 'react';

import type { CameraController } from '@/src/services/camera';

const CHECK_INTERVAL_MS = 500;
const WARNING_DELAY_MS = 2000;

/** Polls the preview, and returns whether every check in the last `WARNING_DELAY_MS` found no full body. */
export function useFullBodyWarning(controller: CameraController | null): boolean {
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  useEffect(() => {
    if (!controller) return;
    let isPolling = true;
    let checkTimer: ReturnType<typeof setTimeout> | undefined;
    let missingSinceMs: number | null = null;

    const runCheck = async (): Promise<void> => {
      const result = await controller.checkFullBody();
      if (!isPolling) return;
      missingSinceMs = result === 'no-full-body' ? (missingSinceMs ?? Date.now()) : null;
      setIsWarningVisible(missingSinceMs !== null && Date.now() - missingSinceMs >= WARNING_DELAY_MS);
      checkTimer = setTimeout(runCheck, CHECK_INTERVAL_MS);
    };
    void runCheck();

    return () => {
      isPolling = false;
      clearTimeout(checkTimer);
    };
  }, [controller]);

  return isWarningVisible;
}
