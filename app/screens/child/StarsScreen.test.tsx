import { screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { pressControl, renderToday } from '@/test/renderApp';

beforeEach(async () => {
  await renderToday({ attempts: createSetAttempts() });
  await pressControl('Sterne', 'tab');
});

test('shows the star total', () => {
  expect(screen.getByRole('img', { name: '15 Sterne' })).toBeOnTheScreen();
});

test('counts the stars until the next outfit', () => {
  expect(screen.getByText('noch 25 Sterne')).toBeOnTheScreen();
});

test('disables an outfit above the star total', () => {
  expect(screen.getByRole('radio', { name: 'Malerin, ab 40 Sternen' })).toBeDisabled();
});

test('shows the chosen outfit on Today', async () => {
  await pressControl('Entdeckerin', 'radio');
  await pressControl('Heute', 'tab');
  expect(screen.getByTestId('owl-waving-explorer', { includeHiddenElements: true })).toBeTruthy();
});
