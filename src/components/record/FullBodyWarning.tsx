import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

const TITLE = "Can't see your whole body";

export function FullBodyWarning(): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  return (
    <View accessible style={styles.banner} testID="full-body-warning">
      <Icon name="body" size={24} color={colors.background} />
      <View style={styles.text}>
        <Text style={styles.title}>{TITLE}</Text>
        <Text style={styles.message}>Step back until your head and feet fit.</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.warning,
  },
  text: { flexShrink: 1 },
  title: { ...textStyles.cardTitle, color: colors.background },
  message: { ...textStyles.label, color: colors.background },
});
