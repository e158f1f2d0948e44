import { screen } from '@testing-library/react-native';

import { countAnimatedElements } from '@/test/countAnimatedElements';
import { renderWithTheme } from '@/test/renderWithTheme';

import { Confetti } from './Confetti';
import { EarnedStars } from './EarnedStars';
import { StarCount } from './StarCount';

test.each([
  [1, '1 Stern'],
  [128, '128 Sterne'],
])('announces a star count of %i as "%s"', async (count, name) => {
  renderWithTheme(<StarCount count={count} />);

  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('shows only the earned stars', async () => {
  renderWithTheme(<EarnedStars count={2} size={40} />);

  expect(await screen.findAllByTestId('earned-star')).toHaveLength(2);
});

test('does not animate earned stars in calm mode', async () => {
  renderWithTheme(<EarnedStars count={2} size={40} />, { isCalm: true });

  expect(await countAnimatedElements()).toBe(0);
});

test('shows confetti when motion is enabled', async () => {
  renderWithTheme(<Confetti />);

  expect(await screen.findByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('shows no confetti in calm mode', () => {
  renderWithTheme(<Confetti />, { isCalm: true });

  expect(screen.toJSON()).toBeNull();
});
