import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme/layout';

import { ActionButton } from './ActionButton';

interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ActionButtonPairProps {
  neutralAction: ButtonAction;
  mainAction: ButtonAction;
}

/** Two buttons in one row, which wraps with large text. */
export function ActionButtonPair({ neutralAction, mainAction }: ActionButtonPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <ActionButton {...neutralAction} variant="neutral" style={styles.button} />
      <ActionButton {...mainAction} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
