import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

export async function selectTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(0);
}
