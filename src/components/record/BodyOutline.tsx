import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/src/theme/colors';

const HEAD_PATH = 'M100 6 a22 26 0 1 0 0 52 a22 26 0 1 0 0 -52 Z';
/** Clockwise from the neck: the arm and leg on the right of the image, then their mirror images. */
const BODY_PATH = [
  'M100 68 C118 68 142 70 150 90 C158 110 176 176 184 204 C188 220 168 225 163 210 L136 128',
  'C132 154 130 172 134 198 C142 250 154 330 160 376 C162 398 132 399 129 380 L100 236',
  'L71 380 C68 399 38 398 40 376 C46 330 58 250 66 198 C70 172 68 154 64 128',
  'L37 210 C32 225 12 220 16 204 C24 176 42 110 50 90 C58 70 82 68 100 68 Z',
].join(' ');
const OUTLINE_PATH = `${HEAD_PATH} ${BODY_PATH}`;

interface BodyOutlineProps {
  color: string;
}

/** Shows where the player stands. A dark stroke under the dashes keeps them visible on a bright court. */
export function BodyOutline({ color }: BodyOutlineProps): ReactElement {
  return (
    <View aria-hidden style={styles.outline} testID="body-outline">
      <Svg width="100%" height="100%" viewBox="0 0 200 400" style={StyleSheet.absoluteFill}>
        <Path d={OUTLINE_PATH} fill={color} fillOpacity={0.16} />
        <G fill="none" strokeDasharray={[7, 9]} strokeLinecap="round" strokeLinejoin="round">
          <Path d={OUTLINE_PATH} stroke={colors.black} strokeOpacity={0.35} strokeWidth={5.5} />
          <Path d={OUTLINE_PATH} stroke={color} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', top: '20%', right: 0, bottom: '6%', left: 0 },
});
