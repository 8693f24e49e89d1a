import { renderAsync, screen } from '@testing-library/react-native';

import { createSwing, createUngradedSwing } from '@/test/fixtures/swings';

import { SwingSummary } from './SwingSummary';

function getScoreLabels() {
  return screen.queryAllByLabelText(/out of 100/).map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => jest.useFakeTimers());

test('renders the score and the four components of a groundstroke', async () => {
  const components = { turn: 80, legDrive: 60, bodyLed: 92, handSpeed: 50 };

  await renderAsync(<SwingSummary swing={createSwing({ score: 72, components })} slowMotionFactor={1} />);

  expect(getScoreLabels()).toEqual([
    'Form score: 72 out of 100',
    'Shoulder turn: 80 out of 100',
    'Leg drive: 60 out of 100',
    'Body-led swing: 92 out of 100',
    'Hand speed: 50 out of 100',
  ]);
});

test('renders only the five components that contribute to the score of a serve', async () => {
  const components = { turn: 10, legDrive: 60, bodyLed: 40, handSpeed: 60, trophyTilt: 80, reach: 90 };

  await renderAsync(
    <SwingSummary swing={createSwing({ type: 'serve', score: 68, components })} slowMotionFactor={1} />,
  );

  expect(getScoreLabels()).toEqual([
    'Form score: 68 out of 100',
    'Leg drive: 60 out of 100',
    'Body-led swing: 40 out of 100',
    'Hand speed: 60 out of 100',
    'Trophy tilt: 80 out of 100',
    'Reach: 90 out of 100',
  ]);
});

test('names the untracked body parts of an ungraded swing', async () => {
  await renderAsync(
    <SwingSummary
      swing={createUngradedSwing({ untrackedBodyParts: ['hips', 'legs'] })}
      slowMotionFactor={1}
    />,
  );

  expect(screen.getByText('Ungraded: tracking too weak')).toBeOnTheScreen();
  expect(screen.getByText(/your hips and legs/)).toBeOnTheScreen();
});

test('renders no component score for an ungraded swing that has some', async () => {
  const components = { turn: 80, legDrive: null, bodyLed: 92, handSpeed: 50 };

  await renderAsync(<SwingSummary swing={createUngradedSwing({ components })} slowMotionFactor={1} />);

  expect(getScoreLabels()).toEqual([]);
});
