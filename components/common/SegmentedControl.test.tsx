import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 1, label: 'Leicht' },
  { value: 2, label: 'Mittel' },
];

function renderControl() {
  const onChange = jest.fn();
  renderWithTheme(
    <SegmentedControl label="Schwierigkeit" options={OPTIONS} value={2} onChange={onChange} />,
  );
  return onChange;
}

test('marks only the selected option as checked', () => {
  renderControl();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Mittel');
});

test('reports the value of a pressed option', () => {
  const onChange = renderControl();

  fireEvent.press(screen.getByRole('radio', { name: 'Leicht' }));

  expect(onChange).toHaveBeenCalledWith(1);
});
