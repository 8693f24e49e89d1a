import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/src/components/ui/Icon';
import { TouchTarget } from '@/src/components/ui/TouchTarget';
import { MAX_CLIP_DURATION_MS } from '@/src/sessions/clip-limits';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import type { RecorderStatus } from './recorder-store';

export const SHUTTER_SIZE = 76;
const CENTER = SHUTTER_SIZE / 2;
const RING_WIDTH = 5;
const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - RING_WIDTH / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

interface ShutterButtonProps {
  status: RecorderStatus;
  elapsedMs: number;
  /** Null until the camera is ready. */
  onStart: (() => void) | null;
  onStop: () => void;
}

interface ShutterAction {
  label: string;
  symbol: ReactElement;
  /** Null disables the button. */
  onPress: (() => void) | null;
}

/** Its ring fills over the maximum duration of a recording. */
export function ShutterButton(props: ShutterButtonProps): ReactElement {
  const { label, symbol, onPress } = getShutterAction(props);
  return (
    <TouchTarget
      accessibilityLabel={label}
      disabled={!onPress}
      onPress={onPress}
      style={styles.button}
      testID="shutter-button"
    >
      <Svg width={SHUTTER_SIZE} height={SHUTTER_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.white} />
        <Circle
          {...RING_PROPS}
          stroke={colors.primary}
          strokeDasharray={[(CIRCUMFERENCE * props.elapsedMs) / MAX_CLIP_DURATION_MS, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      {symbol}
    </TouchTarget>
  );
}

function getShutterAction({ status, onStart, onStop }: ShutterButtonProps): ShutterAction {
  const spinner = <ActivityIndicator color={colors.white} />;
  switch (status) {
    case 'idle':
      return { label: 'Start recording', symbol: <View style={styles.startSymbol} />, onPress: onStart };
    case 'countdown':
      return {
        label: 'Cancel countdown',
        symbol: <Icon name="close" size={34} color={colors.white} />,
        onPress: onStop,
      };
    case 'starting':
      return { label: 'Starting', symbol: spinner, onPress: null };
    case 'recording':
      return { label: 'Stop recording', symbol: <View style={styles.stopSymbol} />, onPress: onStop };
    case 'stopping':
    case 'finished':
    case 'discarded':
      return { label: 'Stopping', symbol: spinner, onPress: null };
  }
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  startSymbol: { width: 58, height: 58, borderRadius: radii.pill, backgroundColor: colors.primary },
  stopSymbol: { width: 30, height: 30, borderRadius: radii.tag, backgroundColor: colors.primary },
});
