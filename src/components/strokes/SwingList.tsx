import type { ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Swing } from '@/src/analysis/types';
import { NoSwingsState } from '@/src/components/session/NoSwingsState';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { openVideoAt } from '@/src/components/video/seek-request';
import { useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';
import { durationsMs, ROW_STAGGER_MS } from '@/src/theme/motion';

import { SwingCard } from './SwingCard';

const INITIAL_ROW_COUNT = 5;

export function SwingList({ session }: { session: Session }): ReactElement {
  const swings = useSwings(session);
  const contentStyle = useTabContentStyle();

  if (session.swingCount === 0) return <NoSwingsState />;
  if (swings.status === 'loading') return <LoadingState message="Loading your swings…" />;
  if (swings.status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle"
        title="We couldn't load your swings"
        message="Go back and open this session again. If they still don't load, analyse the video again."
        testID="swing-list-error"
      />
    );
  }

  return (
    <FlatList
      data={swings.value.filter((swing) => !swing.excluded)}
      renderItem={(row) => renderSwingRow(session.id, row)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      contentContainerStyle={contentStyle}
      testID="swing-list"
    />
  );
}

/** Only the initial rows fade in, because the others mount while the list scrolls. */
function renderSwingRow(sessionId: string, { item, index }: ListRenderItemInfo<Swing>): ReactElement {
  const card = <SwingCard swing={item} onPress={() => openVideoAt(sessionId, item.peakMs)} />;
  if (index >= INITIAL_ROW_COUNT) return card;
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.medium).delay(index * ROW_STAGGER_MS)}>
      {card}
    </Animated.View>
  );
}
