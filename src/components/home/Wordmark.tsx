import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TabTitle } from '@/src/components/ui/TabTitle';
import { colors } from '@/src/theme/colors';

export function Wordmark(): ReactElement {
  return (
    <TabTitle>
      Court<Text style={styles.accent}>Coil</Text>
    </TabTitle>
  );
}

const styles = StyleSheet.create({
  accent: { color: colors.primary },
});
