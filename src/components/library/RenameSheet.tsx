import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, TextInput } from 'react-native';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import type { BottomSheetController } from '@/src/components/ui/use-bottom-sheet';
import type { Session } from '@/src/storage/session-schema';
import { applyOpacity, colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { useRenameForm } from './use-rename-form';

const FIELD_LABEL = 'Session name';

interface RenameSheetProps {
  session: Session;
  controller: BottomSheetController;
}

export function RenameSheet({ session, controller: { sheetProps } }: RenameSheetProps): ReactElement {
  const { name, errorMessage, changeName, saveName, cancelRename, resetForm } = useRenameForm(
    session,
    sheetProps.onClose,
  );
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <BottomSheet
      isVisible={sheetProps.isVisible}
      title="Rename session"
      // On Android, `autoFocus` runs before the modal's window exists and does not open the keyboard.
      onShow={() => inputRef.current?.focus()}
      onClose={cancelRename}
      onDismiss={resetForm}
      testID="rename-sheet"
    >
      <Text aria-hidden style={textStyles.label}>
        {FIELD_LABEL}
      </Text>
      <TextInput
        ref={inputRef}
        accessibilityLabel={FIELD_LABEL}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={saveName}
        submitBehavior="submit"
        returnKeyType="done"
        keyboardAppearance="dark"
        selectTextOnFocus
        selectionColor={applyOpacity(colors.primary, 0.7)}
        style={[styles.input, errorMessage !== null && styles.invalidInput]}
      />
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
      <ActionButton label="Save" icon="checkmark" onPress={saveName} style={styles.saveButton} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.stackTitle,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.background,
  },
  invalidInput: { borderColor: colors.errorLight },
  error: { ...textStyles.body, color: colors.errorLight },
  saveButton: { marginTop: spacing.sm },
});
