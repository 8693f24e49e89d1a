import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionCard } from '@/src/components/ui/ActionCard';
import { spacing } from '@/src/theme/layout';

import { useCaptureOptions } from './use-capture-options';

export function CaptureCards(): ReactElement {
  const captureOptions = useCaptureOptions();
  return (
    <View style={styles.cards}>
      {captureOptions.map(({ id, startCapture, ...cardProps }) => (
        <ActionCard
          key={id}
          {...cardProps}
          isHighlighted={id === 'record'}
          onPress={startCapture}
          testID={`${id}-card`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
