import { expect, test } from '@playwright/test';

import {
  getSwingCards,
  importSampleClip,
  launchApp,
  openStrokesTab,
  recordRequestedHostnames,
} from './app-actions';

test('analyzes the sample clip into four graded groundstrokes', async ({ page }) => {
  await launchApp(page);

  await importSampleClip(page);
  await openStrokesTab(page);

  const swingCards = getSwingCards(page);
  await expect(swingCards).toHaveText(Array(4).fill(/Groundstroke/));
  await expect(swingCards.getByLabel(/^Form score: \d+ out of 100$/)).toHaveCount(4);
});

test('makes no request outside localhost for the sample clip', async ({ page }) => {
  const requestedHostnames = recordRequestedHostnames(page);

  await launchApp(page);
  await importSampleClip(page);
  await openStrokesTab(page);

  expect([...requestedHostnames]).toEqual(['localhost']);
});

test('keeps a session after a page reload', async ({ page }) => {
  await launchApp(page);
  await importSampleClip(page);
  await openStrokesTab(page);

  await page.reload();

  await expect(getSwingCards(page)).toHaveCount(4);
});
