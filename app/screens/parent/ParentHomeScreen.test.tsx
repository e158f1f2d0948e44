import { screen } from '@testing-library/react-native';

import { pressControl, renderParentArea, seedProfile } from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

const SIBLING = { pseudonym: 'swift-bear', avatarId: 'bear' };

test('leads to the downloads of the child whose read-aloud has no audio', async () => {
  const services = createTestServices();
  await seedProfile(services);
  await seedProfile(services, { ...SIBLING, grade: 1, readAloud: true });
  await renderParentArea(services);
  await pressControl('Vorlesen laden');
  expect(screen.getByRole('heading', { name: 'Fächer für Klasse 1' })).toBeOnTheScreen();
});
