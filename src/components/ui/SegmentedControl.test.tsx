import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

function renderControl() {
  const onChange = jest.fn();
  render(
    <SegmentedControl accessibilityLabel="Hitting arm" options={OPTIONS} value="left" onChange={onChange} />,
  );
  return onChange;
}

test('marks only the selected segment as checked', () => {
  renderControl();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Left');
});

test('calls onChange with the value of the pressed segment', () => {
  const onChange = renderControl();

  fireEvent.press(screen.getByText('Right'));

  expect(onChange).toHaveBeenCalledWith('right');
});

test('ignores a press on the selected segment', () => {
  const onChange = renderControl();

  fireEvent.press(screen.getByText('Left'));

  expect(onChange).not.toHaveBeenCalled();
});
