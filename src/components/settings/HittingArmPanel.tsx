import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { HandedHint } from '@/src/analysis/types';
import { describeSaveFailure } from '@/src/components/recovery/save-failure';
import { Panel } from '@/src/components/ui/Panel';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import type { SelectionOption } from '@/src/components/ui/selection-props';
import { useSettingsStore } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

const OPTIONS: SelectionOption<HandedHint>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function HittingArmPanel(): ReactElement {
  const { systemDialogs } = useServices();
  const handedHint = useSettingsStore((state) => state.settings.handedHint);
  const setHandedHint = useSettingsStore((state) => state.setHandedHint);

  async function saveHandedHint(nextHint: HandedHint): Promise<void> {
    try {
      await setHandedHint(nextHint);
    } catch (error) {
      systemDialogs.showMessage({
        title: "Couldn't save your hitting arm",
        message: describeSaveFailure(error),
      });
    }
  }

  return (
    <Panel style={styles.panel}>
      <SegmentedControl
        accessibilityLabel="Hitting arm"
        options={OPTIONS}
        value={handedHint}
        onChange={saveHandedHint}
      />
      <Text style={textStyles.body}>
        Auto works it out from your swings. Choose a side if it picks the wrong arm. Your choice applies to
        new sessions.
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
