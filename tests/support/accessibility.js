// Runs axe in a page.

import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// The app's frames hold printed pages and run no scripts, so axe cannot enter them.
const AXE_OPTIONS = { iframes: false, resultTypes: ['violations'] };

export async function listViolations(page) {
  // Loading axe takes longer than running it, so it is loaded once for each document.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
}

export async function listSeriousViolations(page) {
  return (await listViolations(page))
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
