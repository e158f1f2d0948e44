import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { PasswordField } from './PasswordField';

test('hides the password by default', () => {
  renderWithTheme(<PasswordField label="Passwort" />);

  expect(screen.getByLabelText('Passwort')).toHaveProp('secureTextEntry', true);
});

test('reveals the password on request', () => {
  renderWithTheme(<PasswordField label="Passwort" />);

  fireEvent.press(screen.getByRole('button', { name: 'Passwort anzeigen' }));

  expect(screen.getByLabelText('Passwort')).toHaveProp('secureTextEntry', false);
});
