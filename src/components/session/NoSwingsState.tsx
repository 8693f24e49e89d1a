import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';

export function NoSwingsState(): ReactElement {
  return (
    <EmptyState
      icon="tennisball"
      title="No swings found"
      message="Film a few full groundstrokes from the side, with your whole body in frame."
      testID="no-swings"
    >
      <ActionButton label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
