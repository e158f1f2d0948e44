import { screen } from '@testing-library/react-native';

import { createSetAttempts } from '@/test/factories';
import { pressControl, renderParentArea, seedProfile } from '@/test/renderApp';
import { createTestServices } from '@/test/testServices';

async function renderProgress(attempts) {
  const services = createTestServices();
  await seedProfile(services, { attempts });
  await renderParentArea(services);
  await pressControl(/^Fortschritt/);
}

test('explains an empty progress', async () => {
  await renderProgress([]);
  expect(screen.getByText('Noch nichts geübt')).toBeOnTheScreen();
});

test('offers no profile selection with one child', async () => {
  await renderProgress([]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test("charts today's exercises", async () => {
  await renderProgress(createSetAttempts({ localDate: '2027-01-11' }));
  expect(screen.getByRole('img', { name: 'Montag: 5 Aufgaben' })).toBeOnTheScreen();
});

test("counts Sunday's exercises on Monday", async () => {
  await renderProgress(createSetAttempts({ localDate: '2027-01-10' }));
  expect(screen.getByText('Letzte Woche: 5 Aufgaben')).toBeOnTheScreen();
});

test("shows a subject's mastery", async () => {
  await renderProgress(createSetAttempts({ correctCount: 4 }));
  expect(screen.getByRole('button', { name: /^Mathe, 80/ })).toBeOnTheScreen();
});

test("marks a due review among a subject's topics", async () => {
  await renderProgress(createSetAttempts());
  await pressControl(/^Mathe,/);
  expect(screen.getByText('Wiederholung fällig')).toBeOnTheScreen();
});

test('suggests help for a topic with low mastery', async () => {
  await renderProgress(createSetAttempts({ correctCount: 2 }));
  expect(screen.getByText(/mit Nudeln, Münzen oder Bausteinen/)).toBeOnTheScreen();
});

test('counts the practised topics of a subject', async () => {
  await renderProgress(createSetAttempts());
  await pressControl(/^Mathe,/);
  expect(screen.getByText('1 von 3 Themen geübt')).toBeOnTheScreen();
});

test('suggests help in a subject that is not the weakest', async () => {
  await renderProgress([
    ...createSetAttempts({ correctCount: 1 }),
    ...createSetAttempts({ topicId: 'german-2-nomen', correctCount: 2 }),
  ]);
  await pressControl(/^Deutsch,/);
  expect(screen.getByText(/^Lesen Sie abwechselnd laut/)).toBeOnTheScreen();
});

describe('with four due reviews', () => {
  beforeEach(() =>
    renderProgress([
      ...createSetAttempts({ topicId: 'mathematics-1-zahlen' }),
      ...createSetAttempts({ topicId: 'mathematics-2-plus' }),
      ...createSetAttempts({ topicId: 'mathematics-2-minus' }),
      ...createSetAttempts({ topicId: 'german-2-nomen', localDate: '2027-01-02' }),
    ]),
  );

  test('lists three', () => {
    expect(screen.getAllByTestId('due-review')).toHaveLength(3);
  });

  test('starts with the oldest', () => {
    expect(screen.getAllByTestId('due-review')[0]).toHaveTextContent(/^Nomen und Artikel/);
  });

  test('lists all on request', async () => {
    await pressControl('Alle 4 anzeigen');
    expect(screen.getAllByTestId('due-review')).toHaveLength(4);
  });
});

describe('after homework in a locked topic', () => {
  beforeEach(() => renderProgress(createSetAttempts({ topicId: 'mathematics-2-uhr' })));

  test('lists no review', () => {
    expect(screen.getByText('Heute ist keine Wiederholung fällig.')).toBeOnTheScreen();
  });

  test('marks the topic as locked', async () => {
    await pressControl(/^Mathe,/);
    expect(screen.getByText('In der Vollversion')).toBeOnTheScreen();
  });
});
