import type { ReactElement } from 'react';
import { StyleSheet, Text, type PressableProps } from 'react-native';

import type { Swing } from '@/src/analysis/types';
import { Icon } from '@/src/components/ui/Icon';
import type { IconName } from '@/src/components/ui/icon-name';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { describeSwingAction } from '@/src/format/swings';
import { textStyles } from '@/src/theme/typography';

interface SwingActionProps extends Pick<PressableProps, 'aria-expanded' | 'disabled'> {
  swing: Swing;
  label: string;
  icon: IconName;
  color: string;
  onPress: () => void;
}

/** A text button on the card of `swing`. */
export function SwingAction({ swing, label, icon, color, ...targetProps }: SwingActionProps): ReactElement {
  return (
    <TouchTarget
      {...targetProps}
      accessibilityLabel={describeSwingAction(label, swing)}
      style={styles.button}
    >
      <Icon name={icon} size={16} color={color} />
      <Text style={[textStyles.bodyStrong, { color }]}>{label}</Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
