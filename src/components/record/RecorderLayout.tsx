import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/src/components/ui/IconButton';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { colors } from '@/src/theme/colors';
import { MIN_TOUCH_TARGET_SIZE, spacing } from '@/src/theme/layout';

import { OVERLAY_PILL_STYLE } from './overlay-style';
import { SHUTTER_SIZE } from './ShutterButton';

interface RecorderLayoutProps {
  timer: ReactNode;
  outline: ReactNode;
  warning: ReactNode;
  tips: ReactNode;
  /** The controls: a row at the bottom in portrait, and a column on the right in landscape. */
  children: ReactNode;
}

export function RecorderLayout({
  timer,
  outline,
  warning,
  tips,
  children,
}: RecorderLayoutProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const orientationStyles = width > height ? landscapeStyles : portraitStyles;

  return (
    <>
      <LinearGradient colors={[colors.scrim, colors.transparent]} style={styles.statusBarScrim} />
      <SafeAreaView style={styles.safeArea}>
        <View style={styles.content}>
          <View style={styles.header}>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              onPress={navigateBack}
              style={OVERLAY_PILL_STYLE}
            />
            <View style={styles.timer}>{timer}</View>
          </View>
          <View style={styles.guide}>
            {outline}
            <View style={[styles.warning, orientationStyles.warning]}>{warning}</View>
          </View>
          <View style={[styles.tips, orientationStyles.tips]}>{tips}</View>
          <View style={[styles.controls, orientationStyles.controls]} testID="record-controls">
            {children}
          </View>
        </View>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, right: 0, left: 0, height: '16%' },
  safeArea: { flex: 1 },
  content: { flex: 1, margin: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: MIN_TOUCH_TARGET_SIZE },
  timer: { flex: 1, alignItems: 'center' },
  guide: { flex: 1 },
  warning: { position: 'absolute', top: spacing.sm, alignItems: 'center' },
  tips: { gap: spacing.sm },
  controls: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});

const portraitStyles = StyleSheet.create({
  warning: { right: 0, left: 0 },
  tips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -spacing.sm },
  controls: { flexDirection: 'row', marginTop: spacing.xl, marginBottom: spacing.sm },
});

const landscapeStyles = StyleSheet.create({
  warning: { right: SHUTTER_SIZE, left: SHUTTER_SIZE },
  tips: { position: 'absolute', bottom: 0, left: 0, alignItems: 'flex-start' },
  controls: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'column-reverse' },
});
