import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SessionListItem } from '@/src/components/session-list/SessionListItem';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Icon } from '@/src/components/ui/Icon';
import { useBottomSheet } from '@/src/components/ui/use-bottom-sheet';
import { useReadySessions } from '@/src/hooks/use-sessions';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

import { SelectedSession } from './SelectedSession';
import { SIDE_LABELS, type ComparisonSide } from './session-pair';

interface SessionPickerProps {
  side: ComparisonSide;
  session: Session;
  isCompact: boolean;
  onChange: (session: Session) => void;
}

/** One side's session, and the sheet that replaces it. */
export function SessionPicker({ side, session, isCompact, onChange }: SessionPickerProps): ReactElement {
  const sessions = useReadySessions();
  const { sheetProps, openSheet } = useBottomSheet();

  function selectSession(nextSession: Session): void {
    sheetProps.onClose();
    onChange(nextSession);
  }

  return (
    <>
      <SelectedSession side={side} session={session} isCompact={isCompact} onPress={openSheet} />
      <BottomSheet
        {...sheetProps}
        title={`Choose the “${SIDE_LABELS[side]}” session`}
        isScrollable={false}
        testID="session-picker"
      >
        <FlatList
          data={sessions}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <View>
              <SessionListItem session={item} onPress={() => selectSession(item)} />
              {item.id === session.id && (
                <View style={styles.selectionOutline}>
                  <View accessible accessibilityLabel={`${item.name} is selected`} style={styles.checkmark}>
                    <Icon name="checkmark" size={16} color={colors.white} />
                  </View>
                </View>
              )}
            </View>
          )}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  selectionOutline: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    padding: 6,
    borderWidth: 1.5,
    borderRadius: radii.card,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
  checkmark: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
});
