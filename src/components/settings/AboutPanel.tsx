import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppMark } from '@/src/components/shell/AppMark';
import { Panel } from '@/src/components/ui/Panel';
import { MISSING_VALUE } from '@/src/format/numbers';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

export function AboutPanel(): ReactElement {
  return (
    <Panel accessible style={styles.panel}>
      <AppMark size={56} />
      <View style={styles.text}>
        <Text style={textStyles.sheetTitle}>CourtCoil</Text>
        <Text style={textStyles.body}>Version {Constants.expoConfig?.version ?? MISSING_VALUE}</Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
