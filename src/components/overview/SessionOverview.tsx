import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SessionDataError } from '@/src/components/recovery/SessionDataError';
import { AllSwingsExcludedState } from '@/src/components/session/AllSwingsExcludedState';
import { NoSwingsState } from '@/src/components/session/NoSwingsState';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { useOpenVideoSpeedSheet } from '@/src/components/session/video-speed-context';
import { VideoSpeedCard } from '@/src/components/session/VideoSpeedCard';
import { ALL_SWINGS_EXCLUDED_LABEL, areAllSwingsExcluded } from '@/src/format/session-result';
import { useRegradeFailure } from '@/src/hooks/use-sessions';
import type { Session } from '@/src/storage/session-schema';

import { MetricMediansSection } from './MetricMediansSection';
import { ScoreSummary } from './ScoreSummary';
import { TypicalSwingSection } from './TypicalSwingSection';

/** Renders from the session record alone, without reading swings or samples. */
export function SessionOverview({ session }: { session: Session }): ReactElement {
  const contentStyle = useTabContentStyle();
  const openVideoSpeedSheet = useOpenVideoSpeedSheet();
  const regradeFailure = useRegradeFailure(session);
  const hasSwings = session.swingCount > 0;
  const emptyState = areAllSwingsExcluded(session) ? (
    <AllSwingsExcludedState icon="tennisball" title={ALL_SWINGS_EXCLUDED_LABEL} />
  ) : (
    <NoSwingsState />
  );
  return (
    <ScrollView contentContainerStyle={contentStyle} testID="session-overview">
      {regradeFailure && (
        <SessionDataError
          variant="card"
          sessionId={session.id}
          cause={regradeFailure}
          title="These scores aren't in your trend"
          testID="regrade-error"
        />
      )}
      {hasSwings ? <ScoreSummary session={session} /> : emptyState}
      {hasSwings && session.slowMotionFactor !== 1 && <VideoSpeedCard onPress={openVideoSpeedSheet} />}
      {session.gradedSwingCount > 0 && <TypicalSwingSection summary={session} />}
      <MetricMediansSection medians={session.medians} />
    </ScrollView>
  );
}
