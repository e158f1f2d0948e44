import { fireEvent, screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { assignTopics } from '@/test/packDevice';
import { pressControl, renderParentArea, seedProfile } from '@/test/renderApp';
import { createTestServices, startStores } from '@/test/testServices';

const SIBLING = { pseudonym: 'swift-bear', avatarId: 'bear' };

/** Signs in a family of two children, of whom "Flinker Fuchs" has a class. */
async function renderJoinForm() {
  const services = createTestServices();
  const linkedProfile = await seedProfile(services);
  await seedProfile(services, SIBLING);
  const stores = await startStores(services);
  await assignTopics(stores, [], linkedProfile.id);
  await stores.familySession.saveSession({ token: 'token', account: { id: 'a', familyId: 'f' } });
  await renderParentArea(services);
  await pressControl(/^Klasse,/);
  await pressControl('Code eingeben');
}

test('preselects the child without a class for the next invitation code', async () => {
  await renderJoinForm();
  expect(screen.getByRole('radio', { name: /Flinker Bär/ })).toBeChecked();
});

describe('after submitting a code of 3 characters', () => {
  beforeEach(async () => {
    await renderJoinForm();
    fireEvent.changeText(screen.getByLabelText('Einladungscode'), 'ABC');
    await pressControl('Verbinden');
  });

  test('shows the length error', () => {
    expect(screen.getByText('Der Code hat genau 6 Zeichen.')).toBeOnTheScreen();
  });

  test('hides the error when the code is edited', () => {
    fireEvent.changeText(screen.getByLabelText('Einladungscode'), 'ABCD');
    expect(screen.queryByText('Der Code hat genau 6 Zeichen.')).toBeNull();
  });
});

test('shows the due day of an open assignment', async () => {
  const services = createTestServices();
  const profile = await seedProfile(services);
  await assignTopics(await startStores(services), ['mathematics-2-plus'], profile.id);
  await renderParentArea(services);
  await pressControl(/^Klasse,/);
  expect(screen.getByText('bis Freitag')).toBeOnTheScreen();
});

test('marks an assignment that the child has completed', async () => {
  const services = createTestServices();
  const attempts = createSetAttempts({ assignmentId: 'assignment-mathematics-2-plus' });
  const profile = await seedProfile(services, { attempts });
  await assignTopics(await startStores(services), ['mathematics-2-plus'], profile.id);
  await renderParentArea(services);
  await pressControl(/^Klasse,/);
  expect(screen.getByText('Erledigt')).toBeOnTheScreen();
});
