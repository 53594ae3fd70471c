export interface DisplayOptions {
  safeAreaInsets: { top: number; bottom: number };
  /** The system text size, where 1 is the default. */
  fontScale: number;
}

export const DEVICE_PROFILES = {
  small: {
    viewport: { width: 320, height: 568 },
    deviceScaleFactor: 2,
    safeAreaInsets: { top: 20, bottom: 0 },
  },
  phone: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    deviceScaleFactor: 1,
    safeAreaInsets: { top: 24, bottom: 20 },
  },
};

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page and scales text as a phone does. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React fiber of each element.
 */
export function scalePageText(fontScale: number): void {
  function getMaxScale(element: Element): number | null {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    let fiber: ReactFiber | null = fiberEntry?.[1].return ?? null;
    for (; fiber !== null && typeof fiber.type !== 'string'; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) {
        return 1;
      }
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return null;
  }

  function setScale(element: HTMLElement, scale: number): void {
    element.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }

  new MutationObserver(() => {
    setScale(document.documentElement, fontScale);
    for (const element of document.querySelectorAll<HTMLElement>('[dir]')) {
      setScale(element, Math.min(fontScale, getMaxScale(element) ?? fontScale));
    }
  }).observe(document, { childList: true, subtree: true });
}
