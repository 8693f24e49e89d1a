import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { buildNextStep, NO_GRADED_SWINGS_MESSAGE } from '@/src/analysis/coaching';
import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';

import { CoachingSection } from './CoachingSection';

/** Renders the advice from the session record at once. The links follow when the swings have loaded. */
export function SessionCoaching({ session }: { session: Session }): ReactElement {
  const { coaching, componentMedians: medians, gradedSwingCount } = session;
  const contentStyle = useTabContentStyle();
  const swingsResource = useSwings(session);
  const swings = swingsResource.status === 'ready' ? swingsResource.value : [];

  // Only the swings distinguish a session without detections from one whose detections are all excluded.
  if (session.swingCount === 0 && swingsResource.status === 'loading') {
    return <LoadingState message="Loading your coaching…" />;
  }
  if (swings.length > 0 && swings.every(({ excluded }) => excluded)) {
    return (
      <EmptyState
        icon="school"
        title="No swings to coach"
        message="You marked everything in this clip as “Not a swing”. You can undo that in Strokes."
        testID="all-swings-excluded"
      >
        <ActionButton
          label="Open Strokes"
          icon="list"
          onPress={() => router.navigate({ pathname: '/session/[id]/strokes', params: { id: session.id } })}
        />
      </EmptyState>
    );
  }
  if (gradedSwingCount === 0) {
    return (
      <EmptyState
        icon="school"
        title="No coaching yet"
        message={NO_GRADED_SWINGS_MESSAGE}
        testID="no-coaching"
      >
        <CaptureActions />
      </EmptyState>
    );
  }

  const strengths = coaching.filter(({ kind }) => kind === 'strength');
  const focusItems = coaching.filter(({ kind }) => kind === 'focus');
  const nextStep = focusItems.length === 0 ? buildNextStep(medians) : null;
  return (
    <ScrollView contentContainerStyle={contentStyle} testID="session-coaching">
      {strengths.length > 0 && (
        <CoachingSection kind="strength" items={strengths} session={session} swings={swings} />
      )}
      {focusItems.length > 0 && (
        <CoachingSection kind="focus" items={focusItems} session={session} swings={swings} />
      )}
      {nextStep && <CoachingSection kind="next-step" items={[nextStep]} session={session} swings={swings} />}
    </ScrollView>
  );
}
