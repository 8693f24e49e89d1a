import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { ScoreRing } from '@/src/components/score/ScoreRing';
import { Icon } from '@/src/components/ui/Icon';
import { Panel } from '@/src/components/ui/Panel';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { formatGradedCount } from '@/src/format/swings';
import { formatDate, formatDuration } from '@/src/format/time';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

interface SessionListItemProps {
  session: Session;
  onPress: () => void;
}

export function SessionListItem({ session, onPress }: SessionListItemProps): ReactElement {
  const { fileStorage } = useServices();
  return (
    <TouchTarget onPress={onPress} testID="session-list-item">
      <Panel variant="opaque" style={styles.panel}>
        <View style={styles.thumbnail}>
          <Icon name="film" size={24} color={colors.textMuted} />
          <Image source={fileStorage.getUri(session.thumbPath)} style={StyleSheet.absoluteFill} />
        </View>
        <View style={styles.text}>
          <Text numberOfLines={1} style={textStyles.cardTitle}>
            {session.name}
          </Text>
          <Text style={textStyles.caption}>
            {formatDate(session.createdAt)} · {formatDuration(session.durationMs)}
          </Text>
          <Text style={textStyles.label}>{formatResult(session)}</Text>
        </View>
        <ScoreRing score={session.medianScore} size="small" />
      </Panel>
    </TouchTarget>
  );
}

function formatResult(session: Session): string {
  if (session.status !== 'ready') return 'Tap to finish analysing';
  return session.swingCount === 0 ? 'No swings found' : formatGradedCount(session);
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.panelRaised,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: 2 },
});
