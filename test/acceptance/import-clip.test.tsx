import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { importClip, listSessionNames, pressButton, relaunchApp, renderApp } from '@/test/support/render-app';
import { renderImportedClip } from '@/test/support/render-session';
import { selectTab } from '@/test/support/select-tab';

const sampleTrack = generateSampleTrack();

async function expectFourGradedGroundstrokes() {
  expect(await screen.findByText('4 of 4 swings graded')).toBeOnTheScreen();
  await selectTab('Strokes');
  expect(await screen.findAllByText(/^Groundstroke · /)).toHaveLength(4);
}

describe('acceptance check 2: import and analyse', () => {
  test('opens a session with four graded groundstrokes after importing the sample clip', async () => {
    await renderImportedClip(sampleTrack);

    await expectFourGradedGroundstrokes();
  });
});

test('reopens the session after a relaunch without estimating poses again', async () => {
  const services = await renderImportedClip(sampleTrack);
  const estimate = jest.spyOn(services.poseEstimator, 'estimate');

  await relaunchApp(services);
  await pressButton(/Session 1/);

  await expectFourGradedGroundstrokes();
  expect(estimate).not.toHaveBeenCalled();
});

test('goes back from a new session to Home, which lists it', async () => {
  await renderImportedClip(sampleTrack);

  await pressButton('Back');

  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('session-list-item')).toHaveTextContent(/Session 1.*0:20/);
});

test('lists the newest session first', async () => {
  const services = await renderImportedClip(sampleTrack);
  await pressButton('Back');

  await importClip(services, sampleTrack);
  await pressButton('Back');

  expect(listSessionNames()).toEqual(['Session 2', 'Session 1']);
});

test('stays on Home when the player dismisses the picker', async () => {
  await renderApp(createFakeServices());

  await pressButton('Import');

  expect(screen.getByTestId('empty-home')).toBeOnTheScreen();
});

test('shows a loading state while the picker copies the clip', async () => {
  const services = createFakeServices();
  jest.spyOn(services.videoPicker, 'pickVideo').mockReturnValue(new Promise(() => {}));
  await renderApp(services);

  await pressButton('Import');

  expect(screen.getByText('Getting your video…')).toBeOnTheScreen();
});
