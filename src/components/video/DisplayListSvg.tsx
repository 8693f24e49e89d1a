import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Rect, Size } from '@/src/analysis/joints';
import type { DisplayList } from '@/src/overlay/primitives';
import { buildSvgPaths } from '@/src/overlay/svg-paths';

interface DisplayListSvgProps {
  displayList: DisplayList;
  frameSize: Size;
  /** The visible region, in pixels of the frame. Defaults to the whole frame. */
  viewBox?: Rect;
  testID?: string;
}

/** Fills its parent, and letterboxes `viewBox` in it exactly as `contentFit="contain"` letterboxes a video. */
export function DisplayListSvg({
  displayList,
  frameSize,
  viewBox,
  testID,
}: DisplayListSvgProps): ReactElement {
  const { x, y, width, height } = viewBox ?? { x: 0, y: 0, ...frameSize };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      preserveAspectRatio="xMidYMid meet"
      testID={testID}
    >
      {buildSvgPaths(displayList, frameSize).map((path, index) => (
        <Path key={index} {...path} strokeLinecap="round" />
      ))}
    </Svg>
  );
}
