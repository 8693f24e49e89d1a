import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/src/theme/colors';

import { Icon } from './Icon';
import type { IconName } from './icon-name';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  color = colors.textPrimary,
  style,
  ...targetProps
}: IconButtonProps): ReactElement {
  return (
    <TouchTarget {...targetProps} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
