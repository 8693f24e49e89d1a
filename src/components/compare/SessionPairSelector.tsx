import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

import { replaceSide, swapSides, type SessionPair } from './session-pair';
import { SessionPicker } from './SessionPicker';

interface SessionPairSelectorProps {
  pair: SessionPair;
  isCompact: boolean;
  onChange: (pair: SessionPair) => void;
}

export function SessionPairSelector({ pair, isCompact, onChange }: SessionPairSelectorProps): ReactElement {
  return (
    <View style={styles.row}>
      <SessionPicker
        side="before"
        session={pair.before}
        isCompact={isCompact}
        onChange={(session) => onChange(replaceSide(pair, 'before', session))}
      />
      <IconButton
        icon="swap-horizontal"
        accessibilityLabel="Swap sessions"
        onPress={() => onChange(swapSides(pair))}
        style={[styles.swapButton, isCompact && styles.compactSwapButton]}
      />
      <SessionPicker
        side="after"
        session={pair.after}
        isCompact={isCompact}
        onChange={(session) => onChange(replaceSide(pair, 'after', session))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  swapButton: {
    alignSelf: 'center',
    marginTop: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  compactSwapButton: { marginTop: 0 },
});
