import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { StackHeader } from '@/src/components/ui/StackHeader';

interface CameraUnavailableProps {
  onRetry: () => void;
}

export function CameraUnavailable({ onRetry }: CameraUnavailableProps): ReactElement {
  return (
    <Screen>
      <StackHeader title="Record" />
      <EmptyState
        icon="videocam-off"
        title="Couldn't start the camera"
        message="Another app may be using it. End any video call and close other camera apps, then try again."
        testID="camera-unavailable"
      >
        <ActionButton label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
