import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/test/fakes/fake-services';
import { pressButton, renderApp } from '@/test/support/render-app';
import { storeSession } from '@/test/support/store-session';

describe('a link to the export of a session with slowMotionSuspected=true', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    const { id } = await storeSession(services, [], { slowMotionSuspected: true });
    await renderApp(services, `/export/${id}`);
  });

  test('is rejected with a message that names the cause', () => {
    expect(screen.getByTestId('export-failed')).toHaveTextContent(/Video speed needed/);
  });

  test('links to the speed options', async () => {
    await pressButton('Choose video speed');

    expect(screen.getByRole('radio', { name: /Normal/ })).toBeOnTheScreen();
  });
});
