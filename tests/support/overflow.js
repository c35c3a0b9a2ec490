// Finds text that does not fit the width of what contains it.

// Runs in the page.
function collectOverflowingTexts() {
  const TOLERANCE_PX = 1;

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto') return false;
      const bounds = parent.getBoundingClientRect();
      const isOutside = left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX;
      if (isOutside && (overflowX === 'hidden' || parent.matches('button, body'))) return true;
    }
    return false;
  }

  const hasOwnText = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text);
  return [...document.body.querySelectorAll('*')]
    .filter((element) => hasOwnText(element) && getComputedStyle(element).display !== 'inline')
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter(isOverflowing)
    .map((element) => element.textContent.slice(0, 40));
}

/** Resolves to the start of each text that is cut off at a side, other than by an ellipsis. */
export function listOverflowingTexts(page) {
  return page.evaluate(collectOverflowingTexts);
}
