import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

export function TabTitle({ style, ...textProps }: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...textProps}
      style={[textStyles.tabTitle, style]}
    />
  );
}
