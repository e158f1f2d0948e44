import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SUBJECTS } from '@/domain/subjects';
import { renderWithTheme } from '@/test/renderWithTheme';

import { WorldScene } from './WorldScene';

test.each(SUBJECTS)('keeps content on the %s world accessible', (subject) => {
  renderWithTheme(
    <WorldScene subject={subject}>
      <Text role="heading">Klasse 2</Text>
    </WorldScene>,
  );

  expect(screen.getByRole('heading', { name: 'Klasse 2' })).toBeOnTheScreen();
});
