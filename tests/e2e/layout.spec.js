// The longest names and the largest amount, on the smallest phone.

import { expect, test } from '../support/fixtures.js';
import { listOverflowingTexts } from '../support/overflow.js';
import { signIn } from '../support/signIn.js';
import { openView, TOURS } from '../support/tours.js';
import { arrangeTourScenario, LONGEST_CONTENT } from '../support/tourScenario.js';

test.use({ viewport: { width: 360, height: 740 } });

let scenario;
test.beforeAll(async () => {
  scenario = await arrangeTourScenario(LONGEST_CONTENT);
});

for (const { title, userKey, listViews } of TOURS) {
  test(`layout: long text stays inside ${title}`, async ({ page }) => {
    const views = listViews(scenario);
    await signIn(page, scenario[userKey], views[0].path);

    for (const view of views) {
      await openView(page, view);
      expect.soft(await listOverflowingTexts(page), view.name).toEqual([]);
    }
  });
}

test('layout: long text stays inside the homeowner’s page', async ({ page }) => {
  await page.goto(scenario.version.linkUrl);

  expect(await listOverflowingTexts(page)).toEqual([]);
});
