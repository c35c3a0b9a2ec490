// Runs axe on every screen and the main dialogs, at phone size and wide.

import { listSeriousViolations, listViolations } from '../support/accessibility.js';
import { expect, test } from '../support/fixtures.js';
import { signIn } from '../support/signIn.js';
import { openView, resizePage, SIGNED_OUT_VIEWS, TOURS } from '../support/tours.js';
import { arrangeTourScenario } from '../support/tourScenario.js';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/viewports.js';

// The tours change nothing, so the tests of one worker share a scenario.
let scenario;
test.beforeAll(async () => {
  scenario = await arrangeTourScenario();
});

async function expectNoSeriousViolations(page, viewName) {
  expect.soft(await listSeriousViolations(page), `${viewName} on a phone`).toEqual([]);
  await resizePage(page, TABLET_VIEWPORT);
  expect.soft(await listSeriousViolations(page), `${viewName} on a tablet`).toEqual([]);
  await resizePage(page, PHONE_VIEWPORT);
}

async function expectAccessibleViews(page, views) {
  for (const view of views) {
    await openView(page, view);
    await expectNoSeriousViolations(page, view.name);
  }
}

for (const { title, userKey, listViews } of TOURS) {
  test(`a11y: ${title} have no serious violations`, async ({ page }) => {
    test.slow();
    const views = listViews(scenario);
    await signIn(page, scenario[userKey], views[0].path);

    await expectAccessibleViews(page, views);
  });
}

test('a11y: the signed-out screens have no serious violations', async ({ page }) => {
  await page.goto('/sign-in-link');

  await expectAccessibleViews(page, SIGNED_OUT_VIEWS);
});

test('a11y: the homeowner’s page has no serious violations', async ({ page }) => {
  await page.goto(scenario.version.linkUrl);
  await page.getByText('Not going ahead?').click();
  expect(await listViolations(page), 'violations of any impact').toEqual([]);

  await page.getByRole('radio', { name: 'Draw' }).check();

  await expectNoSeriousViolations(page, 'Homeowner’s page');
});
