import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { durationsMs } from '@/src/theme/motion';
import { textStyles } from '@/src/theme/typography';

import { BlurBackdrop } from './BlurBackdrop';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 120;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** The sheet has been presented. */
  onShow?: () => void;
  /** The player pressed the scrim, the close button or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. `useBottomSheet` defers a sheet's action until then. */
  onDismiss?: () => void;
  /** Pass false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
  testID?: string;
}

export function BottomSheet({
  isVisible,
  title,
  onShow,
  onClose,
  onDismiss,
  isScrollable = true,
  children,
  testID,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  useEffect(() => {
    translateY.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, { duration: durationsMs.medium }));
  }, [isVisible, translateY]);
  useAndroidDismissEvent(isVisible, onDismiss);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onShow={onShow}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
          testID={testID}
        >
          <BlurBackdrop />
          <LinearGradient {...gradients.panelHighlight} locations={[0, 0.5]} style={styles.header}>
            <Text role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              color={colors.textSecondary}
              onPress={onClose}
            />
          </LinearGradient>
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.listContainer]}>{children}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Android's `Modal` has no `onDismiss` event, so this calls `onDismiss` when `isVisible` becomes false. */
function useAndroidDismissEvent(isVisible: boolean, onDismiss?: () => void): void {
  const wasVisible = useRef(isVisible);
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) onDismiss?.();
    wasVisible.current = isVisible;
  }, [isVisible, onDismiss]);
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { ...textStyles.sheetTitle, flex: 1, minWidth: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  listContainer: { flexShrink: 1 },
});
