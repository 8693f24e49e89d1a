import path from 'node:path';

import { expect, test } from '@playwright/test';

import { getSwingCards, importFile, launchApp, openStrokesTab } from './app-actions';

const EVALUATION_DIRECTORY = process.env.EVALUATION_DIRECTORY ?? '';

/** Returns the time in a card's text, such as 4200 for `Groundstroke · 0:04.2 · Right arm`. */
function parseSwingTimeMs(cardText: string): number {
  const match = /· (\d+):(\d\d\.\d) ·/.exec(cardText);
  if (!match) throw new Error(`No timestamp in cardText=${cardText}`);
  return (Number(match[1]) * 60 + Number(match[2])) * 1000;
}

test('names the cause when the file is not a video', async ({ page }) => {
  await launchApp(page);

  await importFile(page, { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from('plain text') });

  await expect(page.getByText("Couldn't read this video")).toBeVisible();
});

test('finds the forehand in a phone clip with rotation metadata', async ({ page }) => {
  test.skip(!EVALUATION_DIRECTORY, 'EVALUATION_DIRECTORY is not set');
  const expectedTimeMs = 1740;
  await launchApp(page);

  await importFile(page, path.join(EVALUATION_DIRECTORY, 'clips/forehand-side-amateur.mp4'));
  await openStrokesTab(page);

  const cardTexts = await getSwingCards(page)
    .getByText(/^Groundstroke · .+ · Right arm$/)
    .allTextContents();
  const timeErrorsMs = cardTexts.map((cardText) => Math.abs(parseSwingTimeMs(cardText) - expectedTimeMs));
  expect(Math.min(...timeErrorsMs), `Right-arm groundstrokes: [${cardTexts}]`).toBeLessThanOrEqual(350);
});
