import { act, render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { Circle } from 'react-native-svg';

import { colors } from '@/src/theme/colors';

import { ScoreRing } from './ScoreRing';

/** The small ring is 44 wide with a stroke of 4, so its centre line has a diameter of 40. */
const SMALL_CIRCUMFERENCE = Math.PI * 40;

beforeEach(() => jest.useFakeTimers());

test('exposes the score as one accessible image', () => {
  render(<ScoreRing score={72} size="small" />);

  expect(screen.getByRole('img', { name: 'Form score: 72 out of 100' })).toHaveTextContent('72');
});

test('renders a dash for a null score', () => {
  render(<ScoreRing score={null} size="large" />);

  expect(screen.getByLabelText('Form score: no score')).toHaveTextContent('–');
});

test.each([null, 0])('renders no fill for score=%p', (score) => {
  render(<ScoreRing score={score} size="small" />);

  expect(screen.queryByTestId('ring-fill')).toBeNull();
});

test('leaves a quarter of the circumference empty for a score of 75', () => {
  render(<ScoreRing score={75} size="small" />);

  act(() => jest.advanceTimersByTime(3000));

  const [, fill] = screen.UNSAFE_getAllByType(Circle);
  expect(fill).toHaveAnimatedProps({ strokeDashoffset: SMALL_CIRCUMFERENCE / 4 });
});

test('selects the colour of the displayed score', () => {
  render(<ScoreRing score={69.5} size="small" />);

  expect(screen.getByTestId('ring-track').props.stroke.payload).toBe(processColor(colors.warning));
});
