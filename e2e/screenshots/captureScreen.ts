import path from 'node:path';

import { memoize } from 'es-toolkit';

import { scaleRenderedText } from './textScale';
import { PHONE, selectVariants } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SELECTED_VARIANTS = selectVariants(process.env.SCREENSHOT_VARIANTS);
/** Lists and figures measure themselves and then render again. */
const LAYOUT_FRAME_COUNT = 6;

const getDevToolsSession = memoize((page) => page.context().newCDPSession(page));

async function waitForLayout(page) {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

export async function setSafeAreaInsets(page, insets) {
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function applyVariant(page, { viewport, insets, colorScheme, language, fontScale }) {
  await setSafeAreaInsets(page, insets);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(
    (settings) => {
      window.displayControls.setLanguage(settings.language);
      window.displayControls.setFontScale(settings.fontScale);
      window.visualViewport.dispatchEvent(new Event('resize'));
    },
    { language, fontScale },
  );
  await waitForLayout(page);
}

/** Returns a function that restores the text sizes. */
async function scaleText(page, fontScale) {
  const restoreHandle = await page.evaluateHandle(scaleRenderedText, fontScale);
  await waitForLayout(page);
  return () => restoreHandle.evaluate((restore) => restore());
}

async function scrollViews(page, isScrolledToEnd) {
  await page.locator('div').evaluateAll((elements, isAtEnd) => {
    const views = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
    for (const view of views) view.scrollTop = isAtEnd ? view.scrollHeight : 0;
  }, isScrolledToEnd);
  await waitForLayout(page);
}

/** Saves the open screen as screenshots/<variant>/<name>.png for each selected variant. */
export async function captureScreen(page, name) {
  for (const [variantName, variant] of SELECTED_VARIANTS) {
    await applyVariant(page, variant);
    const restoreText = await scaleText(page, variant.fontScale);
    if (variant.isScrolledToEnd) await scrollViews(page, true);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    if (variant.isScrolledToEnd) await scrollViews(page, false);
    await restoreText();
  }
  await applyVariant(page, PHONE);
}
