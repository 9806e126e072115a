import { Dimensions, StyleSheet, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';

/** The fields of a React fiber that lead from a DOM element to its component's props. */
interface Fiber {
  type: string | { displayName?: string } | null;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/**
 * Scales text by `localStorage.fontScale`, as a device's text size setting does, because
 * react-native-web has no font scaling. A new value applies on the next resize or reload.
 */
export function simulateFontScale(): void {
  const observer = new MutationObserver(scaleTexts);

  function applyFontScale(): void {
    const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
    Dimensions.get('window').fontScale = fontScale;
    document.body.classList.toggle('scaled-fonts', fontScale !== 1);
    if (fontScale === 1) {
      observer.disconnect();
    } else {
      observer.observe(document.body, { childList: true, characterData: true, subtree: true });
      scaleTexts();
    }
  }

  // This listener precedes those of `useWindowDimensions`, so they read the simulated scale.
  Dimensions.addEventListener('change', applyFontScale);
  applyFontScale();
}

function scaleTexts(): void {
  document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach((element) => {
    const props = findTextProps(element);
    if (!props || props.allowFontScaling === false) {
      return;
    }
    const { fontScale } = Dimensions.get('window');
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    setTextScale(element, props, scale);
    if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
      setTextScale(element, props, (0.95 * scale * element.clientWidth) / element.scrollWidth);
    }
  });
}

/** Sets the variables that preview.css applies, which leaves React's own styles untouched. */
function setTextScale(element: HTMLElement, props: TextProps, scale: number): void {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize) {
    element.style.setProperty('--font-size', `${fontSize * scale}px`);
    element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
  }
}

/** Returns the props of the `Text` or `TextInput` that rendered `element`. */
function findTextProps(element: HTMLElement): TextProps | null {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type?.displayName === 'Text' || fiber.type?.displayName === 'TextInput') {
      return fiber.memoizedProps;
    }
    fiber = fiber.return;
  }
  return null;
}
