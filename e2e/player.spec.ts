import { EXERCISE_FORMATS } from '../domain/content/exercise';
import { getControl, openToday, pressControl, setUpFirstProfile } from './support/family';
import {
  finishSet,
  leaveSolution,
  readCardValues,
  readCurrentExercise,
  readPack,
  solveCurrentExercise,
  solveUntilSummary,
} from './support/player';
import { submitWrongAnswer } from './support/wrongAnswers';
import { expect, test } from './support/test';

const TOPIC_CARD = /Zahlen bis 100, Mathe/;
const SMALL_PHONE = { width: 320, height: 568 };

async function startFirstSet(page, profileSettings = {}) {
  await setUpFirstProfile(page, profileSettings);
  await openToday(page);
  await pressControl(page, TOPIC_CARD);
}

function findExercise(format) {
  return readPack('mathematics-2-free').exercises.find(
    (exercise) => exercise.format === format && !exercise.isAltRoute,
  );
}

async function dragWithPointer(page, source, target) {
  await source.hover();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.down();
  // In a task that scrolls, a card must be held before it moves.
  await page.waitForTimeout(400);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 30 });
  await page.mouse.up();
}

test('acceptance 5: two wrong answers lead to help, then to the alternative route', async ({
  page,
}) => {
  const task = page.getByTestId(/^exercise-/);
  const judgementPattern = /leider|falsche Antwort|nicht richtig|Fehlversuch/i;
  await startFirstSet(page);
  const { altRouteExerciseId } = await readCurrentExercise(page);

  await submitWrongAnswer(page);
  await expect(page.getByText('Tipp 1', { exact: true })).toBeInViewport();
  await expect(task).not.toContainText(judgementPattern);

  await submitWrongAnswer(page);
  await expect(page.getByTestId(`exercise-${altRouteExerciseId}`)).toContainText('Ein anderer Weg');
  await expect(task).not.toContainText(judgementPattern);
  await expect(page.getByRole('timer').or(page.getByRole('alert'))).toHaveCount(0);
});

test('acceptance 6: a correct answer after help adds 2 stars', async ({ page }) => {
  await startFirstSet(page);
  await pressControl(page, 'Hilfe');
  await solveCurrentExercise(page);
  await expect(page.getByTestId('earned-star')).toHaveCount(2);

  await pressControl(page, 'Übung schließen');
  await expect(getControl(page, 'Heute', 'tab')).toBeVisible();
  await expect(getControl(page, '2 Sterne', 'img')).toBeVisible();
});

test('acceptance 10: a set in calm mode plays no animation and no confetti', async ({ page }) => {
  const animationNames = [];
  await page.exposeFunction('recordAnimation', (name) => animationNames.push(name));
  await startFirstSet(page, { calmMode: true });
  await page.evaluate(() =>
    document.addEventListener('animationstart', (event) =>
      window.recordAnimation(event.animationName),
    ),
  );

  await solveUntilSummary(page);
  await expect(getControl(page, 'Weiter')).toBeEnabled();
  // An animation that runs in JavaScript fires no event, but it changes the markup.
  const markup = await page.getByTestId('set-summary').innerHTML();
  await page.waitForTimeout(1000);
  expect(await page.getByTestId('set-summary').innerHTML()).toBe(markup);
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  expect(animationNames).toEqual([]);
});

test('a set outside calm mode ends with confetti, then on Today', async ({ page }) => {
  await startFirstSet(page);
  await solveUntilSummary(page);
  await expect(page.getByTestId('confetti')).toBeAttached();

  await finishSet(page);
  await expect(page.getByTestId('set-summary')).toBeHidden();
});

test('a reload resumes at the same exercise and help step', async ({ page }) => {
  await startFirstSet(page);
  await solveCurrentExercise(page);
  await leaveSolution(page);
  const { id } = await readCurrentExercise(page);
  await pressControl(page, 'Hilfe');
  await expect(page.getByTestId('help-step')).toHaveCount(1);

  await page.reload();
  await openToday(page);
  await pressControl(page, TOPIC_CARD);
  await expect(page.getByTestId(`exercise-${id}`).getByTestId('help-step')).toHaveCount(1);
});

test('each format can be solved by tapping on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  for (const format of EXERCISE_FORMATS) {
    await test.step(format, async () => {
      await page.goto(`/?exercise=${findExercise(format).id}`);
      await solveCurrentExercise(page);
    });
  }
});

test('eight letter cards stay wide enough to tap on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/?exercise=german-1-sch-ch-sp-st.fehler-spinne');
  await expect(page.getByRole('checkbox').first()).toHaveCSS('width', '56px');
});

test('dragging the first card onto the last moves it to the end', async ({ page }) => {
  await page.goto(`/?exercise=${findExercise('dragOrder').id}`);
  const cards = page.getByTestId(/^card-/);
  await cards.first().hover();
  const [firstValue, ...otherValues] = await readCardValues(page);

  await dragWithPointer(page, cards.first(), cards.last());
  await expect.poll(() => readCardValues(page)).toEqual([...otherValues, firstValue]);
  await expect(cards.last()).not.toBeChecked();
});

test('dropping a card on a basket sorts it', async ({ page }) => {
  const { id, categories } = findExercise('sorting');
  await page.goto(`/?exercise=${id}`);

  await dragWithPointer(page, page.getByTestId(/^card-/), page.getByTestId(/^basket-/).nth(1));
  await expect(page.getByLabel(`aus dem Korb ${categories[1].value} nehmen`)).toBeVisible();
});
