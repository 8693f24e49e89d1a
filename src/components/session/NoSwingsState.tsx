import type { ReactElement } from 'react';

import { useVideoImport } from '@/src/components/capture/use-video-import';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';

export function NoSwingsState(): ReactElement {
  const startImport = useVideoImport();
  return (
    <EmptyState
      icon="tennisball"
      title="No swings found"
      message="We saw you, but no full stroke. Film a few groundstrokes from the side, with your whole body in frame."
      testID="no-swings"
    >
      <ActionButton label="Import another video" icon="images" onPress={startImport} />
    </EmptyState>
  );
}
