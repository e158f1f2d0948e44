import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { passAdultCheck, pressControl, renderApp, seedProfile } from '@/test/renderApp';
import { renderTeacherMode } from '@/test/renderTeacherMode';
import { createTestServices } from '@/test/testServices';

afterEach(() => getLocales.mockReturnValue([{ languageCode: 'de' }]));

test('shows the first profile on the picker after the set-up', async () => {
  await renderApp();
  await pressControl(/Familie/);
  await pressControl('Im Elternbereich einrichten');
  await passAdultCheck();
  await pressControl('Klasse 2', 'radio');
  await pressControl('Speichern');
  expect(await screen.findByRole('button', { name: /, Klasse 2$/ })).toBeOnTheScreen();
});

test('follows an English device language', async () => {
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  await renderApp();
  await pressControl(/Family/);
  expect(screen.getByRole('button', { name: 'Set up in parent area' })).toBeOnTheScreen();
});

describe('when a screen throws while rendering', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  function renderMalformedClassList() {
    return renderTeacherMode({ responses: { 'GET /classes': { classes: [null] } } });
  }

  test('shows the recovery screen', async () => {
    await renderMalformedClassList();
    expect(await screen.findByText('Hoppla, Ulla hat sich verflogen')).toBeOnTheScreen();
  });

  test('opens the app again after a retry', async () => {
    const { server } = await renderMalformedClassList();
    await screen.findByText('Hoppla, Ulla hat sich verflogen');
    server.responses['GET /classes'] = { classes: [] };
    await pressControl('Erneut versuchen');
    expect(await screen.findByText('Legen Sie Ihre erste Klasse an')).toBeOnTheScreen();
  });
});

describe('when a storage read fails at start', () => {
  async function renderUnreadableDevice() {
    const services = createTestServices();
    await seedProfile(services);
    const storage = services.keyValueStorage;
    const valuesBefore = new Map(storage.values);
    const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    await renderApp(services);
    return { storage, valuesBefore, getItem };
  }

  test('leaves the stored data unchanged', async () => {
    const { storage, valuesBefore } = await renderUnreadableDevice();
    await pressControl('Erneut versuchen');
    expect(storage.values).toEqual(valuesBefore);
  });

  test('shows the profiles after a successful retry', async () => {
    const { getItem } = await renderUnreadableDevice();
    getItem.mockRestore();
    await pressControl('Erneut versuchen');
    expect(await screen.findByRole('button', { name: /Flinker Fuchs/ })).toBeOnTheScreen();
  });
});
