import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '@/src/theme/colors';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

export function Wordmark(): ReactElement {
  return (
    <Text role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={textStyles.tabTitle}>
      Court<Text style={styles.accent}>Coil</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  accent: { color: colors.primary },
});
