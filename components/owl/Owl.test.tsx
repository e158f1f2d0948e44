import { screen } from '@testing-library/react-native';

import { OutfitContext } from '@/context/OutfitContext';
import { OUTFIT_IDS } from '@/domain/outfits';
import { countAnimatedElements } from '@/test/countAnimatedElements';
import { renderWithTheme } from '@/test/renderWithTheme';

import { Owl } from './Owl';

const includeHidden = { includeHiddenElements: true };

test('wears the scarf by default', async () => {
  renderWithTheme(<Owl pose="idle" size={100} />);

  expect(await screen.findByTestId('owl-idle-scarf', includeHidden)).toBeOnTheScreen();
});

test.each(OUTFIT_IDS)('wears the %s outfit of the context', async (outfitId) => {
  renderWithTheme(
    <OutfitContext value={outfitId}>
      <Owl pose="idle" size={100} />
    </OutfitContext>,
  );

  expect(await screen.findByTestId(`owl-idle-${outfitId}`, includeHidden)).toBeOnTheScreen();
});

test.each(['idle', 'waving', 'thinking', 'happy'])('moves in the %s pose', async (pose) => {
  renderWithTheme(<Owl pose={pose} size={100} />);

  expect(await countAnimatedElements()).toBeGreaterThan(0);
});

test.each(['idle', 'waving', 'thinking', 'happy', 'sleeping'])(
  'does not move in the %s pose in calm mode',
  async (pose) => {
    renderWithTheme(<Owl pose={pose} size={100} />, { isCalm: true });

    expect(await countAnimatedElements()).toBe(0);
  },
);

test('does not move as a silhouette', async () => {
  renderWithTheme(<Owl pose="waving" size={100} isSilhouette />);

  expect(await countAnimatedElements()).toBe(0);
});
