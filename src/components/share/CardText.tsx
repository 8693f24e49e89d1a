import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** Ignores the system font scale, so that the shared image has the same layout on every phone. */
export function CardText(props: TextProps): ReactElement {
  return <Text {...props} allowFontScaling={false} />;
}
