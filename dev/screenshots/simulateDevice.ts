/** A browser has no system text size and no on-screen keyboard, so these stand in for them. */

/** Sets the fontScale that the app reads, and scales the text that is on the page now. */
export function applyTextScale(page, textScale) {
  return page.evaluate(async scale => {
    const { publicModule } = [...window.__r.getModules().values()].find(
      ({ verboseName }) => verboseName?.endsWith('Dimensions/index.js'),
    );
    const dimensions = publicModule.exports.default;
    if (dimensions.get('window').fontScale !== scale) {
      // The listeners of one change event share its object, which React reads afterwards.
      const subscription = dimensions.addEventListener('change', event => {
        event.window.fontScale = scale;
      });
      visualViewport.dispatchEvent(new Event('resize'));
      subscription.remove();
      await new Promise(requestAnimationFrame);
    }

    for (const element of document.querySelectorAll<HTMLElement>(
      '#root [dir=auto], [aria-modal] [dir=auto]',
    )) {
      let fiber =
        element[Object.keys(element).find(key => key.includes('reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
        fiber = fiber.return;
      }
      const factor = Math.min(
        scale,
        fiber?.memoizedProps.maxFontSizeMultiplier ?? scale,
      );
      Object.assign(element.style, { fontSize: '', lineHeight: '' });
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, textScale);
}

/**
 * Returns CSS that covers the area of a keyboard and hides the browser's focus ring.
 * Unless a WebGL canvas is rotated, Chromium's software compositor blanks the
 * wrong part of it below an opaque layer.
 */
export function getScreenshotStyle(keyboardHeight) {
  return `canvas { rotate: 0.001deg }
  :focus-visible { outline: none }
  html::after {
    content: '';
    position: fixed;
    inset: auto 0 0;
    height: ${keyboardHeight}px;
    z-index: 100000;
    background: #D1D4DB;
  }`;
}
