import type { ReactElement } from 'react';
import { Modal, StyleSheet, Text, View } from 'react-native';

import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { closeAlert, useAlertStore } from './system-dialogs';

/** Stands in for the phone's alert, which react-native-web does not implement. */
export function AlertDialog(): ReactElement | null {
  const alert = useAlertStore((state) => state.queue.at(0));
  if (!alert) return null;

  return (
    <Modal transparent>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={alert.title} style={styles.dialog}>
          <View style={styles.text}>
            <Text style={styles.title}>{alert.title}</Text>
            <Text style={styles.message}>{alert.message}</Text>
          </View>
          <View style={styles.buttons}>
            {alert.buttons.map((button, index) => (
              <TouchTarget
                key={button.label}
                onPress={() => closeAlert(button)}
                style={[styles.button, index > 0 && styles.leadingSeparator]}
              >
                <Text style={[styles.label, button.isDestructive && styles.destructiveLabel]}>
                  {button.label}
                </Text>
              </TouchTarget>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { width: 280, borderRadius: radii.control, backgroundColor: colors.panelRaised },
  text: { gap: spacing.xs, padding: spacing.lg },
  title: { ...textStyles.stackTitle, textAlign: 'center' },
  message: { ...textStyles.body, textAlign: 'center' },
  buttons: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  button: { flex: 1, justifyContent: 'center', padding: spacing.sm },
  leadingSeparator: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  label: { ...textStyles.cardTitle, textAlign: 'center' },
  destructiveLabel: { color: colors.errorLight },
});
