import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { generateSampleTrack } from '@/test/fixtures/sample-track';
import { importClip, pressButton, relaunchApp, renderApp } from '@/test/support/render-app';

const sampleTrack = generateSampleTrack();

async function renderImportedSession() {
  const services = createFakeServices();
  await renderApp(services);
  await importClip(services, sampleTrack);
  return services;
}

async function expectFourGradedGroundstrokes() {
  expect(await screen.findByText('4 of 4 swings graded')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Strokes' }));
  expect(await screen.findAllByText(/^Groundstroke · /)).toHaveLength(4);
}

describe('acceptance check 2: import and analyse', () => {
  test('opens a session with four graded groundstrokes after importing the sample clip', async () => {
    await renderImportedSession();

    await expectFourGradedGroundstrokes();
  });
});

test('reopens the session after a relaunch without estimating poses again', async () => {
  const services = await renderImportedSession();
  const estimate = jest.spyOn(services.poseEstimator, 'estimate');

  await relaunchApp(services);
  await pressButton(/Session 1/);

  await expectFourGradedGroundstrokes();
  expect(estimate).not.toHaveBeenCalled();
});

test('goes back from a new session to Home, which lists it', async () => {
  await renderImportedSession();

  await pressButton('Back');

  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('session-list-item')).toHaveTextContent(/Session 1.*0:20/);
});

test('lists the newest session first', async () => {
  const services = await renderImportedSession();
  await pressButton('Back');

  await importClip(services, sampleTrack);
  await pressButton('Back');

  const sessionNames = screen.getAllByText(/^Session \d$/).map((text) => text.props.children);
  expect(sessionNames).toEqual(['Session 2', 'Session 1']);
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
