import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { pressButton, renderApp } from '@/test/support/render-app';
import { selectTab } from '@/test/support/select-tab';

describe('acceptance check 1: empty start', () => {
  test('offers Record, Import and filming tips after a fresh install', async () => {
    await renderApp(createFakeServices());

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
    expect(screen.getByText('Film from the side')).toBeOnTheScreen();
  });

  test('shows an empty Library after a fresh install', async () => {
    await renderApp(createFakeServices());

    await selectTab('Library');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
    expect(screen.queryByTestId('session-list-item')).toBeNull();
  });
});

test('closes the capture sheet without opening the picker', async () => {
  const services = createFakeServices();
  const pickVideo = jest.spyOn(services.videoPicker, 'pickVideo');
  await renderApp(services);
  await pressButton('New session');

  await pressButton('Close');

  expect(screen.queryByTestId('capture-sheet')).toBeNull();
  expect(pickVideo).not.toHaveBeenCalled();
});

test('hides the capture button on Compare', async () => {
  await renderApp(createFakeServices());

  await selectTab('Compare');

  expect(screen.queryByRole('button', { name: 'New session' })).toBeNull();
});

test('loads the library again after a failed read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('Injected read failure'));
  await renderApp(services);
  expect(screen.getByText("Couldn't open your sessions")).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByTestId('empty-home')).toBeOnTheScreen();
});

test('navigates from an unknown link to Home', async () => {
  await renderApp(createFakeServices(), '/unknown');

  await pressButton('Go to Home');

  expect(screen).toHavePathname('/');
});

test('redirects a link to the analysis screen to Home when no job exists', async () => {
  await renderApp(createFakeServices(), '/analysis');

  expect(screen).toHavePathname('/');
});
