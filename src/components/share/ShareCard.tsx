import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/src/components/ui/IconBadge';
import { Panel } from '@/src/components/ui/Panel';
import type { Session } from '@/src/storage/session-schema';
import { gradients } from '@/src/theme/colors';
import { spacing } from '@/src/theme/layout';
import { textStyles } from '@/src/theme/typography';

import { buildCardHighlights } from './card-highlights';
import { CardScorePanel } from './CardScorePanel';
import { CardText } from './CardText';

interface ShareCardProps {
  session: Session;
  ref: Ref<View>;
}

/**
 * The captured view. It is an opaque rectangle, because receiving apps fill transparent pixels with black or
 * white. It must contain no blur, video or Skia view, which view-shot cannot capture.
 */
export function ShareCard({ session, ref }: ShareCardProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} testID="share-card">
      <LinearGradient {...gradients.screen} style={styles.card}>
        <CardScorePanel session={session} />
        {buildCardHighlights(session).map(({ label, title, text, icon, color }) => (
          <Panel key={label} accessible color={color} style={styles.highlight} testID="card-highlight">
            <View style={styles.header}>
              <IconBadge icon={icon} color={color} size={28} />
              <CardText style={styles.title}>{title}</CardText>
              <CardText style={[styles.label, { color }]}>{label}</CardText>
            </View>
            <CardText style={textStyles.body}>{text}</CardText>
          </Panel>
        ))}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  highlight: { gap: 6, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { ...textStyles.cardTitle, flex: 1 },
  label: { ...textStyles.sectionLabel, fontSize: 11 },
});
