import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen testID="not-found-screen">
      <EmptyState icon="compass" title="Couldn't open that link" message="Your sessions are on Home.">
        <ActionButton label="Go to Home" icon="home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
