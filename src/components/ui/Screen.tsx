import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { gradients } from '@/src/theme/colors';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

/** For a screen whose list scrolls under the home indicator and adds the bottom inset to its own padding. */
export const EDGES_WITHOUT_BOTTOM: readonly Edge[] = ['top', 'right', 'left'];

interface ScreenProps {
  children: ReactNode;
  /** The edges that are padded by their safe-area inset. */
  edges?: readonly Edge[];
  testID?: string;
}

export function Screen({ children, edges = ALL_EDGES, testID }: ScreenProps): ReactElement {
  return (
    <LinearGradient {...gradients.screen} style={styles.fill} testID={testID}>
      <SafeAreaView edges={edges} style={styles.fill}>
        {children}
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
