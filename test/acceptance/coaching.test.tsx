import { screen, within } from 'expo-router/testing-library';

import { COACHING_TEMPLATES } from '@/src/analysis/coaching';
import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';
import { renderStoredSwings } from '@/test/support/render-session';

function listCardLabels(section: 'strength' | 'focus' | 'next-step') {
  return within(screen.getByTestId(`coaching-${section}`))
    .getAllByLabelText(/ out of 100$/)
    .map(({ props }) => props.accessibilityLabel.replace(' out of 100', ''));
}

test('lists the three highest strengths with their medians', async () => {
  await renderStoredSwings(
    [createSwing({ components: { turn: 71, legDrive: 95, bodyLed: 80, handSpeed: 90 } })],
    '/coaching',
  );

  expect(listCardLabels('strength')).toEqual(['Leg drive: 95', 'Hand speed: 90', 'Body-led swing: 80']);
});

test('lists the three lowest focus items with their medians', async () => {
  await renderStoredSwings(
    [createSwing({ components: { turn: 45, legDrive: 30, bodyLed: 0, handSpeed: 20 } })],
    '/coaching',
  );

  expect(listCardLabels('focus')).toEqual(['Body-led swing: 0', 'Hand speed: 20', 'Leg drive: 30']);
});

test('shows the text of each item', async () => {
  await renderStoredSwings(
    [createSwing({ components: { turn: 80, legDrive: 30, bodyLed: 60, handSpeed: 60 } })],
    '/coaching',
  );

  expect(screen.getByText(COACHING_TEMPLATES.turn.strength)).toBeOnTheScreen();
  expect(screen.getByText(COACHING_TEMPLATES.legDrive.focus)).toBeOnTheScreen();
});

test('names the lowest component as the next step when there is no focus item', async () => {
  await renderStoredSwings(
    [createSwing({ components: { turn: 80, legDrive: 52, bodyLed: 69, handSpeed: 60 } })],
    '/coaching',
  );

  expect(listCardLabels('next-step')).toEqual(['Leg drive: 52']);
});

test('omits the next step when there is a focus item', async () => {
  await renderStoredSwings(
    [createSwing({ components: { turn: 80, legDrive: 30, bodyLed: 60, handSpeed: 60 } })],
    '/coaching',
  );

  expect(screen.getByRole('heading', { name: 'Focus on' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Next step' })).toBeNull();
});

test('displays no median that contradicts its section', async () => {
  await renderStoredSwings(
    [createSwing({ components: { turn: 70.4, legDrive: 50.4, bodyLed: 49.6, handSpeed: 69.6 } })],
    '/coaching',
  );

  expect(listCardLabels('strength')).toEqual(['Shoulder turn: 70']);
  expect(listCardLabels('focus')).toEqual(['Body-led swing: 49']);
});

test.each([
  ['every swing is ungraded', [createUngradedSwing()]],
  ['there is no swing', []],
])('asks for a clearer video when %s', async (_, swings) => {
  await renderStoredSwings(swings, '/coaching');

  expect(
    within(screen.getByTestId('no-coaching')).getByText(
      'Not enough clear tracking. Film from the side with your whole body in frame.',
    ),
  ).toBeOnTheScreen();
});
