import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { SwitchRow } from './SwitchRow';

function renderRow(value) {
  const onChange = jest.fn();
  renderWithTheme(<SwitchRow title="Vorlesen" value={value} onChange={onChange} />);
  return onChange;
}

test('toggles with the switch', () => {
  const onChange = renderRow(false);

  fireEvent(screen.getByRole('switch', { name: 'Vorlesen' }), 'valueChange', true);

  expect(onChange).toHaveBeenCalledWith(true);
});

test('toggles with a press on the title', () => {
  const onChange = renderRow(true);

  fireEvent.press(screen.getByText('Vorlesen', { includeHiddenElements: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
