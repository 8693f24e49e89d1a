import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/icon-name';

import { useCurrentSession } from './session-context';

export function AllSwingsExcludedState({ icon, title }: { icon: IconName; title: string }): ReactElement {
  const { id } = useCurrentSession();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message="You marked everything in this clip as “Not a swing”. You can undo that in Strokes."
      testID="all-swings-excluded"
    >
      <ActionButton
        label="Open Strokes"
        icon="list"
        onPress={() => router.navigate({ pathname: '/session/[id]/strokes', params: { id } })}
      />
    </EmptyState>
  );
}
