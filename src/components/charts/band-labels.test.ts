import { layoutBandLabels } from './band-labels';

function layoutBands(bandCount: number, plotWidth: number) {
  const bands = Array.from({ length: bandCount }, (_, index) => ({
    startX: index,
    endX: index + 1,
    label: String(index + 1),
  }));
  return layoutBandLabels(bands, (x) => (x * plotWidth) / bandCount);
}

test('centres a label on every band when all labels fit', () => {
  expect(layoutBands(3, 300).map(({ left, width }) => left + width / 2)).toEqual([50, 150, 250]);
});

test('omits the labels that would overlap among 100 bands', () => {
  const labels = layoutBands(100, 300);

  const gaps = labels.slice(1).map(({ left }, index) => left - (labels[index].left + labels[index].width));
  expect(labels.length).toBeGreaterThan(10);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0);
});
