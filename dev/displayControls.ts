import { Dimensions } from 'react-native';

import { setLanguage } from '@/locales/i18n';

/** Lets e2e/screenshots change the language and the reported font scale of an open screen. */
export function exposeDisplayControls(): void {
  let fontScale: number | undefined;
  // This listener precedes those of the components, so they read the changed value.
  Dimensions.addEventListener('change', ({ window }) => {
    if (fontScale !== undefined) window.fontScale = fontScale;
  });

  /** Takes effect when the window is next resized. */
  function setFontScale(nextFontScale: number): void {
    fontScale = nextFontScale;
  }

  Object.assign(globalThis, { displayControls: { setFontScale, setLanguage } });
}
