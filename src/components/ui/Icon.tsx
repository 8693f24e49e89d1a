import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';

import type { IconName } from './icon-name';

interface IconProps {
  name: IconName;
  size: number;
  color: ColorValue;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon(props: IconProps): ReactElement {
  return <Ionicons {...props} aria-hidden />;
}
