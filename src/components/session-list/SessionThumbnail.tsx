import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { ThumbnailImage } from '@/src/components/ui/ThumbnailImage';
import { useServices } from '@/src/services/services-context';
import type { Session } from '@/src/storage/session-schema';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/layout';

interface SessionThumbnailProps {
  session: Session;
  /** Overrides the default 64 pt square. */
  style?: StyleProp<ViewStyle>;
}

/** The icon remains visible when the thumbnail file is absent. */
export function SessionThumbnail({ session, style }: SessionThumbnailProps): ReactElement {
  const { fileStorage } = useServices();
  return (
    <View style={[styles.thumbnail, style]}>
      <Icon name="film" size={24} color={colors.textMuted} />
      <ThumbnailImage source={fileStorage.getUri(session.thumbPath)} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.panelRaised,
    overflow: 'hidden',
  },
});
