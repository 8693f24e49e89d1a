import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

/** The top margin adds to the container's `gap`, so the label sits closer to its own section. */
export function SectionLabel({ style, ...textProps }: TextProps): ReactElement {
  return <Text role="heading" {...textProps} style={[styles.label, style]} />;
}

const styles = StyleSheet.create({
  label: { ...textStyles.sectionLabel, marginTop: spacing.md },
});
