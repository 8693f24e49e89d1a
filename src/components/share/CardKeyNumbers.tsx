import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyNumbers } from '@/src/analysis/types';
import {
  describeKeyNumber,
  formatKeyNumber,
  KEY_NUMBER_CAPTIONS,
  KEY_NUMBER_LABELS,
  KEY_NUMBER_NAMES,
} from '@/src/format/key-numbers';
import { applyOpacity, colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { fontFamilies, textStyles } from '@/src/theme/typography';

import { CardText } from './CardText';

export function CardKeyNumbers({ keyNumbers }: { keyNumbers: KeyNumbers }): ReactElement {
  return (
    <View style={styles.row}>
      {KEY_NUMBER_NAMES.map((name, index) => (
        <View
          key={name}
          accessible
          accessibilityLabel={describeKeyNumber(name, keyNumbers[name])}
          style={[styles.column, index > 0 && styles.separator]}
        >
          <CardText style={styles.label}>{KEY_NUMBER_LABELS[name]}</CardText>
          <CardText style={styles.value}>{formatKeyNumber(name, keyNumbers[name])}</CardText>
          <CardText style={styles.caption}>{KEY_NUMBER_CAPTIONS[name]}</CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  column: { flexGrow: 1, alignItems: 'center' },
  separator: { borderLeftWidth: 1, borderColor: applyOpacity(colors.white, 0.28) },
  label: { ...textStyles.caption, fontFamily: fontFamilies.extraBold, color: colors.white },
  value: { ...textStyles.numberMedium, fontVariant: ['proportional-nums'] },
  caption: { ...textStyles.caption, fontFamily: fontFamilies.medium, color: colors.white },
});
