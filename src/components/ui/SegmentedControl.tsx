import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import type { SelectionProps } from './selection-props';
import { TouchTarget } from './TouchTarget';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    void Haptics.selectionAsync();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            testID={option.testID}
          >
            <Text
              adjustsFontSizeToFit
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {option.label}
            </Text>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  selectedSegment: { backgroundColor: colors.primaryTint },
  label: { ...textStyles.bodyStrong, color: colors.textMuted, textAlign: 'center' },
  selectedLabel: { color: colors.textPrimary },
});
