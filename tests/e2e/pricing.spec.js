// The Pricing & layout screen in the browser.

import { readDocument } from '../../functions/shared/documents.js';
import { listSeriousViolations } from '../support/accessibility.js';
import { arrangeAssignment, arrangeProposal, arrangeUser } from '../support/arrange.js';
import { expect, test } from '../support/fixtures.js';
import { getField, openTab, pressButton } from '../support/locators.js';
import { signIn } from '../support/signIn.js';

const getTotal = (page) => page.getByRole('status', { name: 'Running total' });
const getLiveLayout = (page) => page.getByRole('region', { name: 'Live layout' });

async function openPricing(page, proposalOptions) {
  const user = await arrangeUser({ company: { taxRatePct: '8' } });
  const proposal = await arrangeProposal(user, proposalOptions);
  await signIn(page, user, `/proposals/${proposal.id}/pricing`);
  return { user, proposal };
}

test('acceptance 4: sections of 1,000.00 and 2,500.50 with 8% tax total 3,780.54', async ({
  page,
}) => {
  await openPricing(page);

  await pressButton(page, 'Section');
  await getField(page, 'Price of Demolition').fill('1,000.00');
  await getField(page, 'Price of Cabinets').fill('2,500.50');

  await expect(getTotal(page)).toContainText('$3,780.54');
});

test("pricing: a product's price follows the worksheet until it is overtyped", async ({ page }) => {
  const { proposal } = await openPricing(page, { pricingMethod: 'per_product' });
  await getField(page, 'Markup').fill('20');
  await getField(page, /^Cost of Kitchen demolition/).fill('1000');
  await getField(page, /^Cost of Kitchen cabinets/).fill('9000');
  await expect(getField(page, 'Price of Kitchen')).toHaveValue('12,000.00');

  await getField(page, 'Price of Kitchen').fill('12500');
  await getField(page, 'Markup').fill('30');

  await expect(page.getByRole('button', { name: 'Use $13,000.00' })).toBeVisible();
  await expect
    .poll(() => readDocument(`proposals/${proposal.id}/prices/${proposal.groupIds[0]}`))
    .toMatchObject({ amount: '12500.00' });
});

test('pricing: an allowance and an upgrade show in the layout without changing the total', async ({
  page,
}) => {
  await openPricing(page);
  await openTab(page, 'Options');

  await pressButton(page, 'Add an allowance');
  await pressButton(page, /^Kitchen cabinets/);
  await page.getByRole('radio', { name: 'Per LF' }).click();
  await getField(page, 'Amount').fill('300');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add an upgrade');
  await getField(page, 'Name').fill('Pot filler');
  await getField(page, 'Price').fill('940');
  await openTab(page, 'Layout');

  await expect(getLiveLayout(page)).toContainText(
    /Allowances.*\$9,000\.00.*Total\$27,000\.00.*Pot filler\$940\.00/,
  );
});

test('pricing: the last page arrangement is saved as the default', async ({ page }) => {
  const { user } = await openPricing(page);
  await openTab(page, 'Pages');

  await page.getByRole('switch', { name: 'Terms' }).click();
  await pressButton(page, 'Move Intro page up');

  await expect
    .poll(async () => (await readDocument(`users/${user.userId}/state/pageDefaults`))?.value)
    .toEqual({
      pageOrder: [
        'intro',
        'cover',
        'changes',
        'scope',
        'photos',
        'standardInfo',
        'terms',
        'signature',
      ],
      hiddenPages: ['terms'],
    });
});

test('pricing: an assignee with only the pricing permission sees the total', async ({ page }) => {
  const [owner, assignee] = await Promise.all([arrangeUser({ plan: 'pro' }), arrangeUser()]);
  const proposal = await arrangeProposal(owner, {
    pricingMethod: 'per_section',
    prices: { companyTaxRatePct: '8' },
    sections: [
      { name: 'Demolition', price: '1000.00' },
      { name: 'Cabinets', price: '2500.50' },
    ],
  });
  await arrangeAssignment(owner, proposal, assignee, { perms: ['pricing'], isAccepted: true });

  await signIn(page, assignee, `/proposals/${proposal.id}/assigned`);

  await expect(page.getByText('$3,780.54')).toBeVisible();
});

test('pricing: no tab has a serious accessibility violation', async ({ page }) => {
  const payments = Array(2).fill({ label: 'Half', basis: 'percent', value: '50' });
  await openPricing(page, { pricingMethod: 'per_product', prices: { payments } });

  for (const name of ['Price', 'Options', 'Pages', 'Layout']) {
    await openTab(page, name);
    expect(await listSeriousViolations(page), name).toEqual([]);
  }
});
