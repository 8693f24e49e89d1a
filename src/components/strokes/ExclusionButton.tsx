import * as Haptics from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Swing } from '@/src/analysis/types';
import { describeSaveFailure } from '@/src/components/recovery/save-failure';
import { formatSwingTitle } from '@/src/format/swings';
import { useLibraryStore } from '@/src/hooks/use-stores';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';

import { SwingAction } from './SwingAction';

const ACTIONS = {
  exclude: {
    label: 'Not a swing',
    icon: 'close-circle-outline',
    color: colors.textSecondary,
    outcome: 'is left out of your scores',
  },
  restore: { label: 'Undo', icon: 'arrow-undo', color: colors.primaryLight, outcome: 'counts again' },
} as const;

/** Excludes `swing`, or restores it when it is excluded. Reports a failed save in a system dialog. */
export function ExclusionButton({ sessionId, swing }: { sessionId: string; swing: Swing }): ReactElement {
  const { systemDialogs } = useServices();
  const setSwingExcluded = useLibraryStore((state) => state.setSwingExcluded);
  const [isSaving, setIsSaving] = useState(false);
  const { outcome, ...appearance } = swing.excluded ? ACTIONS.restore : ACTIONS.exclude;

  async function toggleExclusion(): Promise<void> {
    void Haptics.selectionAsync();
    setIsSaving(true);
    try {
      await setSwingExcluded(sessionId, swing, !swing.excluded);
      AccessibilityInfo.announceForAccessibility(`${formatSwingTitle(swing)} ${outcome}`);
    } catch (error) {
      systemDialogs.showMessage({
        title: "Couldn't save that change",
        message: describeSaveFailure(error),
      });
    }
    setIsSaving(false);
  }

  return (
    <SwingAction {...appearance} swing={swing} disabled={isSaving} onPress={() => void toggleExclusion()} />
  );
}
