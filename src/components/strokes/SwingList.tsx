import { useState, type ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Swing } from '@/src/analysis/types';
import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { NoSwingsState } from '@/src/components/session/NoSwingsState';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';
import { durationsMs, ROW_STAGGER_MS } from '@/src/theme/motion';

import { ExcludedSwingCard } from './ExcludedSwingCard';
import { SwingCard } from './SwingCard';

const INITIAL_ROW_COUNT = 5;

export function SwingList({ session }: { session: Session }): ReactElement {
  const swings = useSwings(session);
  const contentStyle = useTabContentStyle();
  // Held here, because the list unmounts the cards that are far off screen.
  const [expandedById, setExpandedById] = useState<Partial<Record<string, boolean>>>({});

  if (swings.status === 'loading') return <LoadingState message="Loading your swings…" />;
  if (swings.status === 'failed') {
    return (
      <SessionDataError
        sessionId={session.id}
        cause={swings.cause}
        title="Couldn't load your swings"
        testID="swing-list-error"
      />
    );
  }
  // `session.swingCount` omits excluded swings, whose cards must remain for Undo.
  if (swings.value.length === 0) return <NoSwingsState />;

  function renderSwingRow({ item: swing, index }: ListRenderItemInfo<Swing>): ReactElement {
    const card = swing.excluded ? (
      <ExcludedSwingCard sessionId={session.id} swing={swing} />
    ) : (
      <SwingCard
        session={session}
        swing={swing}
        isExpanded={expandedById[swing.id] ?? false}
        onExpandedChange={(isExpanded) =>
          setExpandedById((previous) => ({ ...previous, [swing.id]: isExpanded }))
        }
      />
    );
    // Only the initial rows fade in, because the others mount while the list scrolls.
    if (index >= INITIAL_ROW_COUNT) return card;
    return (
      <Animated.View entering={FadeIn.duration(durationsMs.medium).delay(index * ROW_STAGGER_MS)}>
        {card}
      </Animated.View>
    );
  }

  return (
    <FlatList
      data={swings.value}
      renderItem={renderSwingRow}
      extraData={expandedById}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      contentContainerStyle={contentStyle}
      testID="swing-list"
    />
  );
}
