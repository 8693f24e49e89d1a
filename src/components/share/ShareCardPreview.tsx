import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { hasErrorCode } from '@/src/services/service-error';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';

import { ShareCard } from './ShareCard';

export function ShareCardPreview({ session }: { session: Session }): ReactElement {
  const { shareSheet, systemDialogs } = useServices();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard(): Promise<void> {
    setIsSharing(true);
    try {
      await shareSheet.shareViewImage(cardRef);
    } catch (error) {
      systemDialogs.showMessage({
        title: "Couldn't share your card",
        message: hasErrorCode(error, 'storage-full')
          ? 'Your phone is out of storage. Free up some space and try again.'
          : 'Nothing was sent. Try again in a moment.',
      });
    }
    setIsSharing(false);
  }

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.frame}>
          <ShareCard ref={cardRef} session={session} />
        </View>
      </ScrollView>
      <ActionButton
        label="Share"
        icon="share-social"
        disabled={isSharing}
        onPress={shareCard}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
  frame: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.card + spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  button: { marginVertical: spacing.md, marginHorizontal: spacing.lg },
});
