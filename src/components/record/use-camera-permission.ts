import { useEffect, useState } from 'react';

import type { CameraPermission } from '@/src/services/camera';
import { useServices } from '@/src/services/services-context';

/** Requests permission on mount, and reads it again on return from Settings. Null while the request is pending. */
export function useCameraPermission(): CameraPermission | null {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const isDenied = permission !== null && permission !== 'granted';

  useEffect(() => {
    camera.requestPermission().then(setPermission, () => setPermission('camera-denied'));
  }, [camera]);

  // Each system prompt also changes the app state, so the listener is added only after a denial.
  useEffect(() => {
    if (!isDenied) return;
    return appLifecycle.subscribe((state) => {
      // After a failed read, the previous denial stays in effect.
      if (state === 'active') camera.getPermission().then(setPermission, () => {});
    });
  }, [appLifecycle, camera, isDenied]);

  return permission;
}
