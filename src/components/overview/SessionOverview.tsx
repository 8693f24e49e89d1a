import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { NoSwingsState } from '@/src/components/session/NoSwingsState';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import type { Session } from '@/src/storage/session-schema';

import { MetricMediansSection } from './MetricMediansSection';
import { ScoreSummary } from './ScoreSummary';
import { TypicalSwingSection } from './TypicalSwingSection';

/** Renders from the session record alone, without reading swings or samples. */
export function SessionOverview({ session }: { session: Session }): ReactElement {
  const contentStyle = useTabContentStyle();
  return (
    <ScrollView contentContainerStyle={contentStyle} testID="session-overview">
      {session.swingCount === 0 ? <NoSwingsState /> : <ScoreSummary session={session} />}
      {session.gradedSwingCount > 0 && <TypicalSwingSection summary={session} />}
      <MetricMediansSection medians={session.medians} />
    </ScrollView>
  );
}
