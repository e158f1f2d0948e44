/**
 * Runs in the page. A browser has no system text size, so this imitates it on the rendered text
 * and returns a function that restores the sizes.
 */
export function scaleRenderedText(fontScale) {
  const root = document.getElementById('root');
  const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  const scaleByElement = new Map();
  let animations = [];

  // react-native-web does not pass the scaling props to the DOM, so only React's tree has them.
  function collectScales(firstFiber, inheritedScale) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const { allowFontScaling, maxFontSizeMultiplier = Infinity } = fiber.memoizedProps ?? {};
      const scale =
        allowFontScaling === false ? 1 : Math.min(inheritedScale, maxFontSizeMultiplier);
      if (scale === 1) continue;
      if (fiber.stateNode?.matches?.('[dir=auto], input'))
        scaleByElement.set(fiber.stateNode, scale);
      collectScales(fiber.child, scale);
    }
  }

  function cancelScaling() {
    animations.forEach((animation) => animation.cancel());
    scaleByElement.clear();
  }

  function applyScaling() {
    cancelScaling();
    collectScales(root[containerKey].stateNode.current, fontScale);
    const keyframes = [...scaleByElement].map(([element, scale]) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [
        element,
        { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` },
      ];
    });
    // A finished animation overrides the inline style without changing it.
    animations = keyframes.map(([element, keyframe]) =>
      element.animate(keyframe, { fill: 'forwards' }),
    );
  }

  applyScaling();
  // Larger text makes some widgets mount again in another layout.
  const observer = new MutationObserver(applyScaling);
  observer.observe(document.body, { childList: true, subtree: true });
  return () => {
    observer.disconnect();
    cancelScaling();
  };
}
