import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { buildNextStep, NO_GRADED_SWINGS_MESSAGE } from '@/src/analysis/coaching';
import type { SessionSummary } from '@/src/analysis/types';
import { CaptureActions } from '@/src/components/capture/CaptureActions';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { EmptyState } from '@/src/components/ui/EmptyState';

import { CoachingSection } from './CoachingSection';

/** Renders from the session record alone, without reading swings or samples. */
export function SessionCoaching({ summary }: { summary: SessionSummary }): ReactElement {
  const { coaching, componentMedians: medians, gradedSwingCount } = summary;
  const contentStyle = useTabContentStyle();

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
      {strengths.length > 0 && <CoachingSection kind="strength" items={strengths} medians={medians} />}
      {focusItems.length > 0 && <CoachingSection kind="focus" items={focusItems} medians={medians} />}
      {nextStep && <CoachingSection kind="next-step" items={[nextStep]} medians={medians} />}
    </ScrollView>
  );
}
