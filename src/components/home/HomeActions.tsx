import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCaptureOptions } from '@/src/components/capture/use-capture-options';
import { ActionCard } from '@/src/components/ui/ActionCard';
import { ActionTile } from '@/src/components/ui/ActionTile';
import { spacing } from '@/src/theme/layout';

/** The window width, at a font scale of 1, below which a tile's title would break within the word. */
const MIN_ROW_WIDTH = 355;

const COMPARE_ACTION = {
  icon: 'git-compare',
  title: 'Compare',
  description: 'See two sessions side by side',
  onPress: () => router.navigate('/compare'),
} as const;

export function HomeActions(): ReactElement {
  const captureOptions = useCaptureOptions();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WIDTH;
  const actions = [
    ...captureOptions.map(({ icon, title, description, startCapture }) => ({
      icon,
      title,
      description,
      onPress: startCapture,
    })),
    COMPARE_ACTION,
  ];

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {actions.map(({ description, ...action }) =>
        isStacked ? (
          <ActionCard key={action.title} {...action} description={description} />
        ) : (
          <ActionTile key={action.title} {...action} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
