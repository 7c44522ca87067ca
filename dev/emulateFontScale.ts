/** The part of React's fiber that holds a component's props. */
interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  stateNode: unknown;
  return: Fiber | null;
}

/** react-native-web drops the scaling props, so they are read from the components above `element`. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey).return : null;
  while (fiber && !(fiber.stateNode instanceof Element)) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    fiber = fiber.return;
  }
  return Infinity;
}

/** Scales each text as a phone's font size setting would. */
export function emulateFontScale(fontScale: number): void {
  const observer = new MutationObserver(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      text.style.zoom ||= String(Math.min(fontScale, getMaxFontScale(text)));
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}
