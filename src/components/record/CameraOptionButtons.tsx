import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import type { IconName } from '@/src/components/ui/icon-name';
import type { SelectionProps } from '@/src/components/ui/selection-props';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import type { CameraFacing } from '@/src/services/camera';
import { colors } from '@/src/theme/colors';
import { MAX_COMPACT_FONT_SCALE, textStyles } from '@/src/theme/typography';

import { OVERLAY_PILL_STYLE } from './overlay-style';

export type CountdownSeconds = 0 | 3 | 10;

const NEXT_COUNTDOWN_SECONDS: Record<CountdownSeconds, CountdownSeconds> = { 0: 3, 3: 10, 10: 0 };

type OptionProps<Value> = Omit<SelectionProps<Value>, 'options'>;

export function CountdownButton({ value, onChange }: OptionProps<CountdownSeconds>): ReactElement {
  const isEnabled = value > 0;
  return (
    <OptionButton
      icon="timer-outline"
      label={isEnabled ? `${value} s` : 'Off'}
      accessibilityLabel={isEnabled ? `Countdown: ${value} seconds` : 'Countdown: off'}
      isHighlighted={isEnabled}
      onPress={() => onChange(NEXT_COUNTDOWN_SECONDS[value])}
    />
  );
}

export function FacingButton({ value, onChange }: OptionProps<CameraFacing>): ReactElement {
  const nextFacing = value === 'back' ? 'front' : 'back';
  return (
    <OptionButton
      icon="camera-reverse-outline"
      label="Flip"
      accessibilityLabel={`Flip to the ${nextFacing} camera`}
      onPress={() => onChange(nextFacing)}
    />
  );
}

interface OptionButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function OptionButton({
  icon,
  label,
  accessibilityLabel,
  isHighlighted,
  onPress,
}: OptionButtonProps): ReactElement {
  function handlePress(): void {
    void Haptics.selectionAsync();
    onPress();
  }

  return (
    <TouchTarget
      accessibilityLabel={accessibilityLabel}
      onPress={handlePress}
      style={[styles.button, isHighlighted && styles.highlightedButton]}
    >
      <Icon name={icon} size={22} color={isHighlighted ? colors.primaryLight : colors.textPrimary} />
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { ...OVERLAY_PILL_STYLE, alignItems: 'center', justifyContent: 'center', width: 60, height: 60 },
  highlightedButton: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  label: { ...textStyles.label, color: colors.textPrimary },
});
