import { PathVerb } from '@shopify/react-native-skia';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const CHART_WIDTH = 320;

/** Fires the layout event without which a chart draws nothing. */
export function layoutChart(testID: string, width = CHART_WIDTH) {
  const [layoutView] = screen.getByTestId(testID).findAll((node) => Boolean(node.props.onLayout));
  fireEvent(layoutView, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height: 190 } } });
}

export function tapChart(testID: string, x: number) {
  act(() => fireGestureHandler(getByGestureTestId(`${testID}-tap`), [{ state: State.ACTIVE, x }]));
}

/** Returns the vertices of each subpath of the Skia line that has `color`. */
export function getLineSubpaths(testID: string, color: string) {
  const subpaths: { x: number; y: number }[][] = [];
  for (const [verb, x, y] of getPathCommands(testID, color, 'stroke')) {
    if (verb === PathVerb.Move) subpaths.push([{ x, y }]);
    if (verb === PathVerb.Line) subpaths[subpaths.length - 1].push({ x, y });
  }
  return subpaths;
}

export function countDots(testID: string, color: string) {
  return getPathCommands(testID, color, 'fill').filter(([verb]) => verb === PathVerb.Move).length;
}

export function getBandRects(testID: string) {
  return findSkiaNodes(testID, 'skRect').map(({ props }) => ({ x: props.x, width: props.width }));
}

function getPathCommands(testID: string, color: string, style: 'stroke' | 'fill'): number[][] {
  const [node] = findSkiaNodes(testID, 'skPath').filter(
    ({ props }) => props.color === color && props.style === style,
  );
  return node.props.path.toCmds();
}

function findSkiaNodes(testID: string, type: string) {
  return screen.getByTestId(testID).findAll((node) => node.type === type);
}
