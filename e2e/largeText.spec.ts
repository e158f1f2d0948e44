import { createExercise, createItems } from '../test/factories';
import { scaleRenderedText } from './screenshots/textScale';
import { pressControl } from './support/family';
import { readPack } from './support/player';
import { expect, test } from './support/test';

const FONT_SCALE = 2;

test.use({ viewport: { width: 320, height: 568 } });

/** Opens a task with a long option in the gallery, at 200% text, with three help steps shown. */
test.beforeEach(async ({ page }) => {
  const pack = readPack('generalStudies-2-full');
  const topicId = pack.topics[0].id;
  const exercise = createExercise({
    id: `${topicId}.long-option`,
    topicId,
    options: createItems('Sachunterricht', 'Sport'),
    answer: 'Sachunterricht',
    helpSteps: ['Denke an den Stundenplan.', 'Es geht um die Natur.', 'Das Wort ist lang.'],
  });
  await page.route(`**/${pack.id}/pack.json`, (route) =>
    route.fulfill({ json: { ...pack, exercises: [exercise, ...pack.exercises] } }),
  );
  await page.goto(`/?exercise=${exercise.id}`);
  await page.getByTestId(`exercise-${exercise.id}`).waitFor();
  await page.evaluate((fontScale) => {
    window.displayControls.setFontScale(fontScale);
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, FONT_SCALE);
  for (const helpStep of exercise.helpSteps) {
    await pressControl(page, 'Hilfe');
    await page.getByText(helpStep).waitFor();
  }
  await page.evaluateHandle(scaleRenderedText, FONT_SCALE);
});

/** Lists the words that are broken across lines or extend beyond the window's width. */
function listClippedWords(page) {
  return page.getByTestId(/^exercise-/).evaluate((task) => {
    const clippedWords = [];
    const textNodes = document.createTreeWalker(task, NodeFilter.SHOW_TEXT);
    while (textNodes.nextNode()) {
      for (const { 0: word, index } of textNodes.currentNode.textContent.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(textNodes.currentNode, index);
        range.setEnd(textNodes.currentNode, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        const isBroken = range.getClientRects().length > 1;
        if (isBroken || left < 0 || right > window.innerWidth) clippedWords.push(word);
      }
    }
    return clippedWords;
  });
}

test('no word is clipped at 200% text on a small phone', async ({ page }) => {
  await expect.poll(() => listClippedWords(page)).toEqual([]);
});

test('the task can be solved at 200% text on a small phone', async ({ page }) => {
  await pressControl(page, 'Sport', 'radio');
  await pressControl(page, 'Sachunterricht', 'radio');
  await pressControl(page, 'Fertig');
  await expect(page.getByTestId(/^solution-/)).toBeVisible();
});
