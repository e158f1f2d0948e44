import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { renderWithTheme } from '@/test/renderWithTheme';

import { Button } from './Button';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

function pressButton(props = {}, themeOptions = {}) {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Fertig" onPress={onPress} {...props} />, themeOptions);
  fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));
  return onPress;
}

beforeEach(() => impactAsync.mockClear());

test('calls onPress once for a press', () => {
  expect(pressButton()).toHaveBeenCalledTimes(1);
});

test('ignores a press while disabled', () => {
  expect(pressButton({ isDisabled: true })).not.toHaveBeenCalled();
});

test('ignores a press while loading', () => {
  expect(pressButton({ isLoading: true })).not.toHaveBeenCalled();
});

test('reports the busy state while loading', () => {
  renderWithTheme(<Button label="Fertig" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Fertig' })).toBeBusy();
});

test('plays a light haptic tap for a press', () => {
  pressButton();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('plays no haptic tap in calm mode', () => {
  pressButton({}, { isCalm: true });

  expect(impactAsync).not.toHaveBeenCalled();
});
