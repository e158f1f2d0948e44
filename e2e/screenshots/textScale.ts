/**
 * Runs in the page. A browser has no system text size, so this imitates it on the rendered text
 * and returns a function that restores the sizes.
 */
export function scaleRenderedText(fontScale) {
  // react-native-web does not pass the scaling props to the DOM, so only React's tree has them.
  function getMaxFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const animations = [...document.querySelectorAll('[dir=auto], input')].map((element) => {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    // A finished animation overrides the inline style without changing it.
    return element.animate(
      { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` },
      { fill: 'forwards' },
    );
  });
  return () => animations.forEach((animation) => animation.cancel());
}
