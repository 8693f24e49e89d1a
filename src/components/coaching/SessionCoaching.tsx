import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { buildNextStep, NO_GRADED_SWINGS_MESSAGE } from '@/src/analysis/coaching';
import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { AllSwingsExcludedState } from '@/src/components/session/AllSwingsExcludedState';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { areAllSwingsExcluded } from '@/src/format/session-result';
import { useSwings } from '@/src/hooks/use-session-data';
import type { Session } from '@/src/storage/session-schema';

import { CoachingSection } from './CoachingSection';

/** Renders the advice from the session record at once. The links follow when the swings have loaded. */
export function SessionCoaching({ session }: { session: Session }): ReactElement {
  const { coaching, componentMedians: medians, gradedSwingCount } = session;
  const contentStyle = useTabContentStyle();
  const swingsResource = useSwings(session);
  const swings = swingsResource.status === 'ready' ? swingsResource.value : [];

  if (areAllSwingsExcluded(session)) {
    return <AllSwingsExcludedState icon="school" title="No swings to coach" />;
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
