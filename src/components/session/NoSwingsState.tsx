import type { ReactElement } from 'react';

import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { EmptyState } from '@/src/components/ui/EmptyState';

export function NoSwingsState(): ReactElement {
  return (
    <EmptyState
      icon="tennisball"
      title="No swings found"
      message="Film a few full groundstrokes from the side, with your whole body in frame."
      testID="no-swings"
    >
      <CaptureActions />
    </EmptyState>
  );
}
