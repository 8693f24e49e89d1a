import { METRIC_NAMES } from '@/src/analysis/types';

import { METRIC_CHARTS } from './metric-charts';

test('plots every metric exactly once', () => {
  const plottedNames = METRIC_CHARTS.flatMap(({ lines }) => lines.map(({ name }) => name));

  expect(plottedNames.sort()).toEqual([...METRIC_NAMES].sort());
});
