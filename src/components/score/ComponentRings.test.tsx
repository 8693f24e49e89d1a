import { render, screen } from '@testing-library/react-native';

import { ComponentRings } from './ComponentRings';

const COMPONENTS = { turn: null, legDrive: 60, bodyLed: 92, handSpeed: 50 };

beforeEach(() => jest.useFakeTimers());

test('names the score and every ring in its accessibility label', () => {
  render(<ComponentRings score={72} components={COMPONENTS} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Form score: 72 out of 100. Shoulder turn: no score. Leg drive: 60 out of 100. ' +
      'Body-led swing: 92 out of 100. Hand speed: 50 out of 100',
  );
});

test('renders a track without a fill for a null component', () => {
  render(<ComponentRings score={72} components={COMPONENTS} />);

  expect(screen.getAllByTestId('ring-track')).toHaveLength(4);
  expect(screen.getAllByTestId('ring-fill')).toHaveLength(3);
});
