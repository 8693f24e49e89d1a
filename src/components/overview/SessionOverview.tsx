import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { NoSwingsState } from '@/src/components/session/NoSwingsState';
import { useTabContentStyle } from '@/src/components/session/use-tab-content-style';
import { useOpenVideoSpeedSheet } from '@/src/components/session/video-speed-context';
import { VideoSpeedCard } from '@/src/components/session/VideoSpeedCard';
import type { Session } from '@/src/storage/session-schema';

import { MetricMediansSection } from './MetricMediansSection';
import { ScoreSummary } from './ScoreSummary';
import { TypicalSwingSection } from './TypicalSwingSection';

/** Renders from the session record alone, without reading swings or samples. */
export function SessionOverview({ session }: { session: Session }): ReactElement {
  const contentStyle = useTabContentStyle();
  const openVideoSpeedSheet = useOpenVideoSpeedSheet();
  const hasSwings = session.swingCount > 0;
  return (
    <ScrollView contentContainerStyle={contentStyle} testID="session-overview">
      {hasSwings ? <ScoreSummary session={session} /> : <NoSwingsState />}
      {hasSwings && session.slowMotionFactor !== 1 && <VideoSpeedCard onPress={openVideoSpeedSheet} />}
      {session.gradedSwingCount > 0 && <TypicalSwingSection summary={session} />}
      <MetricMediansSection medians={session.medians} />
    </ScrollView>
  );
}
