import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { Keypad } from './Keypad';

function renderKeypad(props = {}) {
  const onChange = jest.fn();
  renderWithTheme(
    <Keypad value="12" onChange={onChange} maxLength={7} columnCount={3} {...props} />,
  );
  return onChange;
}

describe.each([3, 4, 6])('with %d columns', (columnCount) => {
  test.each([
    ['0', '120'],
    ['Komma', '12,'],
    ['Letzte Ziffer löschen', '1'],
  ])('applies the key "%s" to the value', (name, expected) => {
    const onChange = renderKeypad({ columnCount, hasDecimalComma: true });

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('has no comma key by default', () => {
    renderKeypad({ columnCount });

    expect(screen.queryByRole('button', { name: 'Komma' })).toBeNull();
  });
});

test('ignores keys while disabled', () => {
  const onChange = renderKeypad({ isDisabled: true });

  fireEvent.press(screen.getByRole('button', { name: '5' }));

  expect(onChange).not.toHaveBeenCalled();
});
