import type { CirclePrimitive, LinePrimitive } from './primitives';
import { buildSvgPaths } from './svg-paths';

const LANDSCAPE = { width: 200, height: 100 };
const PORTRAIT = { width: 100, height: 200 };
const LINE: LinePrimitive = {
  kind: 'line',
  x1: 0.1,
  y1: 0.2,
  x2: 0.5,
  y2: 1,
  strokeWidth: 0.02,
  color: '#FFFFFF',
};

test.each([
  [LANDSCAPE, 'M20.000 20.000L100.000 100.000'],
  [PORTRAIT, 'M10.000 40.000L50.000 200.000'],
])('scales a line to a frame of %j', (frameSize, d) => {
  expect(buildSvgPaths([LINE], frameSize)).toEqual([{ d, fill: 'none', stroke: '#FFFFFF', strokeWidth: 2 }]);
});

test('scales the radius of a circle by the short side', () => {
  const circle: CirclePrimitive = { kind: 'circle', x: 0.5, y: 0.5, radius: 0.1, color: '#FFFFFF' };

  const [path] = buildSvgPaths([circle], LANDSCAPE);

  expect(path.d).toBe('M90.000 50.000A10.000 10.000 0 0 0 110.000 50.000A10.000 10.000 0 0 0 90.000 50.000Z');
});

test('merges only consecutive primitives of one style', () => {
  const paths = buildSvgPaths([LINE, LINE, { ...LINE, color: '#FF0000' }, LINE], LANDSCAPE);

  expect(paths.map(({ stroke }) => stroke)).toEqual(['#FFFFFF', '#FF0000', '#FFFFFF']);
});
