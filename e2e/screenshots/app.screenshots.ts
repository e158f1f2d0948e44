import { test } from '../support/test';
import { captureScreen, setSafeAreaInsets } from './captureScreen';
import { JOURNEYS } from './journeys';
import { PHONE } from './variants';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => setSafeAreaInsets(page, PHONE.insets));

for (const [name, runJourney] of Object.entries(JOURNEYS)) {
  test(name, ({ page }) => runJourney(page, captureScreen));
}
