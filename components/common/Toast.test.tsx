import { act, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { showToast, ToastHost } from './Toast';

test('shows the message', () => {
  renderWithTheme(<ToastHost />);

  act(() => showToast('Gespeichert'));

  expect(screen.getByText('Gespeichert')).toBeOnTheScreen();
});

test('hides the message after four seconds', () => {
  renderWithTheme(<ToastHost />);
  act(() => showToast('Gespeichert'));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Gespeichert')).toBeNull();
});
