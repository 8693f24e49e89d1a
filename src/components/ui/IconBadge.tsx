import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '@/src/theme/colors';

import { Icon } from './Icon';
import type { IconName } from './icon-name';

const RADIUS_RATIOS = { circle: 0.5, square: 0.3 } as const;

interface IconBadgeProps {
  icon: IconName;
  /** A `#RRGGBB` colour for the icon and its tinted background. */
  color?: string;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconBadge({
  icon,
  color = colors.primary,
  size = 40,
  shape = 'circle',
}: IconBadgeProps): ReactElement {
  const badgeStyle = {
    width: size,
    height: size,
    borderRadius: size * RADIUS_RATIOS[shape],
    backgroundColor: applyOpacity(color, 0.18),
  };
  return (
    <View style={[styles.badge, badgeStyle]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
