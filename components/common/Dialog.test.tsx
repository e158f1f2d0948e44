import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { Dialog } from './Dialog';

function renderDialog({ isVisible = true, isLoading = false } = {}) {
  const onClose = jest.fn();
  const onPress = jest.fn();
  renderWithTheme(
    <Dialog
      isVisible={isVisible}
      title="Profil löschen?"
      action={{ label: 'Löschen', isLoading, onPress }}
      onClose={onClose}
    />,
  );
  return { onClose, onPress };
}

test('renders nothing while hidden', () => {
  renderDialog({ isVisible: false });

  expect(screen.queryByText('Profil löschen?')).toBeNull();
});

test('runs the action when it is confirmed', () => {
  const { onPress } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Löschen' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('closes with the cancel button', () => {
  const { onClose } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Abbrechen' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes with the system back action', () => {
  const { onClose } = renderDialog();

  fireEvent(screen.getByRole('heading'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('ignores the system back action while the action is loading', () => {
  const { onClose } = renderDialog({ isLoading: true });

  fireEvent(screen.getByRole('heading'), 'requestClose');

  expect(onClose).not.toHaveBeenCalled();
});
