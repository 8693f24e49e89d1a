import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

function readIcon(fileName: string) {
  return PNG.sync.read(readFileSync(path.join(__dirname, '..', 'assets', fileName)));
}

test('the iOS icon is 1024 pixels square and has no alpha channel', () => {
  expect(readIcon('icon.png')).toMatchObject({ width: 1024, height: 1024, alpha: false });
});

test.each(['adaptive-icon.png', 'monochrome-icon.png'])("%s fits Android's safe zone", (fileName) => {
  const { width, height, data } = readIcon(fileName);

  let markRadius = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alpha = data[4 * (y * width + x) + 3];
      if (alpha > 0) markRadius = Math.max(markRadius, Math.hypot(x - width / 2, y - height / 2));
    }
  }

  expect(markRadius).toBeGreaterThan(0);
  expect((2 * markRadius) / width).toBeLessThan(66 / 108);
});
