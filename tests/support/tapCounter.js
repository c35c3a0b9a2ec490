// Counts the taps that a page really receives.

/** Starts counting in the loaded `page`. Resolves to a function that resolves to the count. */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}
