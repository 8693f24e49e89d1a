import type { ReactElement } from 'react';

import { CameraRecorder } from '@/src/components/record/CameraRecorder';
import { PermissionDenied } from '@/src/components/record/PermissionDenied';
import { useCameraPermission } from '@/src/components/record/use-camera-permission';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';

export default function RecordScreen(): ReactElement {
  const permission = useCameraPermission();
  if (permission === 'granted') return <CameraRecorder />;

  return (
    <Screen>
      <StackHeader title="Record" />
      {permission ? (
        <PermissionDenied permission={permission} />
      ) : (
        <LoadingState message="Opening the camera…" />
      )}
    </Screen>
  );
}
