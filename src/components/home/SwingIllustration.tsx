import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { applyOpacity, colors } from '@/src/theme/colors';
import { componentColors } from '@/src/theme/score-colors';

const VIEW_BOX_SIZE = 140;
const CENTER = VIEW_BOX_SIZE / 2;

const RINGS = [
  { radius: 67, color: componentColors.turn, fraction: 0.8 },
  { radius: 60, color: componentColors.legDrive, fraction: 0.62 },
  { radius: 53, color: componentColors.bodyLed, fraction: 0.42 },
];

const BODY_PATH = 'M62 52 L59 76 M62 52 L49 57 L39 51 M59 76 L74 86 L73 103 M59 76 L54 93 L41 98';
const HITTING_ARM_PATH = 'M62 52 L73 64 L86 62';
const RACKET_HANDLE_PATH = 'M86 62 L93 58';
const HITTING_ARM_JOINTS = [
  { cx: 62, cy: 52 },
  { cx: 73, cy: 64 },
  { cx: 86, cy: 62 },
];

interface SwingIllustrationProps {
  size: number;
}

/** A decorative skeleton at contact, inside score rings. */
export function SwingIllustration({ size }: SwingIllustrationProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        {RINGS.map(({ radius, color, fraction }) => {
          const circumference = 2 * Math.PI * radius;
          return (
            <G key={radius} transform={`rotate(-90 ${CENTER} ${CENTER})`}>
              <Circle cx={CENTER} cy={CENTER} r={radius} stroke={applyOpacity(color, 0.18)} />
              <Circle
                cx={CENTER}
                cy={CENTER}
                r={radius}
                stroke={color}
                strokeDasharray={[fraction * circumference, circumference]}
              />
            </G>
          );
        })}
        <G stroke={colors.textMuted} strokeWidth={2}>
          <Path d={RACKET_HANDLE_PATH} />
          <Ellipse cx={102} cy={53} rx={9.5} ry={7} transform="rotate(-30 102 53)" />
        </G>
        <Path d={BODY_PATH} stroke={colors.white} />
        <Path d={HITTING_ARM_PATH} stroke={colors.primary} />
      </G>
      <G fill={colors.white}>
        <Circle cx={64} cy={39} r={7} />
        {HITTING_ARM_JOINTS.map((joint) => (
          <Circle key={joint.cx} {...joint} r={3} />
        ))}
      </G>
    </Svg>
  );
}
