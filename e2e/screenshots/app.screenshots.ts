import { test } from '../support/test';
import { captureScreen } from './captureScreen';
import { JOURNEYS } from './journeys';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, runJourney] of Object.entries(JOURNEYS)) {
  test(name, ({ page }) => runJourney(page, captureScreen));
}
