import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { SessionThumbnail } from '@/src/components/session-list/SessionThumbnail';
import { Chip } from '@/src/components/ui/Chip';
import { Icon } from '@/src/components/ui/Icon';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { formatDate } from '@/src/format/time';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { SIDE_LABELS, type ComparisonSide } from './session-pair';

interface SelectedSessionProps {
  side: ComparisonSide;
  session: Session;
  /** Omits the date and the thumbnail. */
  isCompact: boolean;
  onPress: () => void;
}

export function SelectedSession({ side, session, isCompact, onPress }: SelectedSessionProps): ReactElement {
  const date = formatDate(session.createdAt);
  return (
    <TouchTarget
      accessibilityLabel={`${SIDE_LABELS[side]}: ${session.name}, ${date}`}
      accessibilityHint="Chooses another session"
      onPress={onPress}
      style={styles.column}
      testID={`compare-${side}`}
    >
      <Text style={styles.sideLabel}>{SIDE_LABELS[side]}</Text>
      {!isCompact && (
        <>
          <Chip icon="calendar" label={date} color={colors.primaryLight} style={styles.date} />
          <SessionThumbnail session={session} style={styles.thumbnail} />
        </>
      )}
      <View style={styles.nameRow}>
        <Text numberOfLines={1} style={styles.name}>
          {session.name}
        </Text>
        <Icon name="chevron-down" size={14} color={colors.textSecondary} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 6 },
  sideLabel: { ...textStyles.sectionLabel, color: colors.primaryLight, textAlign: 'center' },
  date: {
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 0,
    borderRadius: radii.tag,
    backgroundColor: colors.primaryContainer,
  },
  thumbnail: { width: '100%', height: 132 },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  name: { ...textStyles.bodyStrong, flexShrink: 1 },
});
