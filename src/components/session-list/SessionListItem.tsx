import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type PressableProps } from 'react-native';

import { ScoreRing } from '@/src/components/score/ScoreRing';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { formatSessionResult } from '@/src/format/session-result';
import { formatDateAndTime, formatDuration } from '@/src/format/time';
import { useRegradeFailure } from '@/src/hooks/use-sessions';
import type { Session } from '@/src/storage/session-schema';
import type { DataErrorCause } from '@/src/storage/storage-errors';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { SessionThumbnail } from './SessionThumbnail';

type SecondaryActionProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SessionListItemProps extends SecondaryActionProps {
  session: Session;
  onPress: () => void;
}

export function SessionListItem({ session, ...targetProps }: SessionListItemProps): ReactElement {
  const regradeFailure = useRegradeFailure(session);
  const isUnfinished = session.status !== 'ready' || session.slowMotionSuspected || regradeFailure !== null;
  return (
    <TouchTarget {...targetProps} testID="session-list-item">
      <Panel variant="opaque" style={styles.panel}>
        <SessionThumbnail session={session} />
        <View style={styles.text}>
          <Text numberOfLines={1} style={textStyles.cardTitle}>
            {session.name}
          </Text>
          <Text style={textStyles.caption}>
            {formatDateAndTime(session.createdAt)} · {formatDuration(session.durationMs)} clip
          </Text>
          <Text style={[textStyles.label, isUnfinished && styles.unfinishedResult]}>
            {describeStatus(session, regradeFailure)}
          </Text>
        </View>
        <ScoreRing score={session.medianScore} size="small" />
      </Panel>
    </TouchTarget>
  );
}

function describeStatus(session: Session, regradeFailure: DataErrorCause | null): string {
  if (session.status !== 'ready') return 'Tap to finish analysing';
  if (regradeFailure === 'newer-format') return 'Needs an app update';
  return regradeFailure ? 'Scores out of date' : formatSessionResult(session);
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  unfinishedResult: { color: colors.warning },
});
