import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { textStyles } from '@/src/theme/typography';

import { useSharedImageStore } from './share-sheet';

export function SharedImageSheet(): ReactElement {
  const imageUri = useSharedImageStore((state) => state.imageUri);
  return (
    <BottomSheet
      isVisible={imageUri !== null}
      title="Captured picture"
      onClose={() => useSharedImageStore.setState({ imageUri: null })}
      testID="dev-share-sheet"
    >
      <Text style={textStyles.body}>On a phone, the share sheet opens with this picture.</Text>
      <Image source={imageUri} contentFit="contain" accessibilityLabel="Captured card" style={styles.image} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: { height: 420 },
});
