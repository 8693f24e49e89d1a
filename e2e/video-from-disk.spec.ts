import path from 'node:path';

import { expect, test } from '@playwright/test';

import { getSwingCards, importFile, launchApp, openStrokesTab, waitForSession } from './app-actions';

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

test('finds only the forehand in a phone clip with rotation metadata', async ({ page }) => {
  test.skip(!EVALUATION_DIRECTORY, 'EVALUATION_DIRECTORY is not set');
  const expectedTimeMs = 1740;
  await launchApp(page);

  await importFile(page, path.join(EVALUATION_DIRECTORY, 'clips/forehand-side-amateur.mp4'));
  await openStrokesTab(page);

  await expect(getSwingCards(page)).toHaveCount(1);
  const cardText = await getSwingCards(page)
    .getByText(/^Groundstroke · .+ · Right arm$/)
    .innerText();
  expect(Math.abs(parseSwingTimeMs(cardText) - expectedTimeMs)).toBeLessThanOrEqual(350);
});

test('asks for the speed of a slow-motion clip, then shows one groundstroke at 8×', async ({ page }) => {
  test.skip(!EVALUATION_DIRECTORY, 'EVALUATION_DIRECTORY is not set');
  await launchApp(page);

  await importFile(page, path.join(EVALUATION_DIRECTORY, 'clips/forehand-side-portrait-slow-motion.mp4'));
  await waitForSession(page);
  await expect(page.getByRole('heading', { name: 'This looks like slow motion' })).toBeVisible();
  await expect(page.getByTestId('session-score')).toHaveCount(0);

  await page.getByRole('radio', { name: '8× slow motion' }).click();
  await expect(page.getByTestId('session-overview')).toContainText('1 of 1 swing graded');
  await openStrokesTab(page);

  await expect(getSwingCards(page)).toHaveText([/Groundstroke/]);
});
