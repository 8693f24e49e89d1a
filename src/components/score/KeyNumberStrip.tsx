import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import type { KeyNumbers } from '@/src/analysis/types';
import { IconBadge } from '@/src/components/ui/IconBadge';
import {
  describeKeyNumber,
  formatKeyNumber,
  KEY_NUMBER_CAPTIONS,
  KEY_NUMBER_LABELS,
  KEY_NUMBER_NAMES,
} from '@/src/format/key-numbers';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { KEY_NUMBER_BADGES } from './badges';

export function KeyNumberStrip({ keyNumbers }: { keyNumbers: KeyNumbers }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnWidth = fontScale > MAX_COMPACT_FONT_SCALE ? '50%' : '25%';

  return (
    <View style={styles.strip} testID="key-number-strip">
      {KEY_NUMBER_NAMES.map((name) => (
        <View
          key={name}
          accessible
          accessibilityLabel={describeKeyNumber(name, keyNumbers[name])}
          style={[styles.column, { width: columnWidth }]}
        >
          <IconBadge {...KEY_NUMBER_BADGES[name]} size={44} />
          <Text style={styles.value}>{formatKeyNumber(name, keyNumbers[name])}</Text>
          <Text style={styles.caption}>{KEY_NUMBER_CAPTIONS[name]}</Text>
          <Text style={styles.label}>{KEY_NUMBER_LABELS[name]}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  column: { alignItems: 'center', paddingHorizontal: 2 },
  value: { ...textStyles.numberSmall, marginTop: spacing.sm },
  label: { ...textStyles.caption, marginTop: spacing.xs, color: colors.textPrimary, textAlign: 'center' },
  caption: { ...textStyles.caption, textAlign: 'center' },
});
