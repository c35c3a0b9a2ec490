// Every screen and the main dialogs, grouped into tours that each take one page load.
//
// A view is { name, path, clicks, text }. It is reached by opening `path` (without one, from the
// previous view) and clicking each [role, name] of `clicks`, and is loaded once it shows `text`.

const buildScreen = (name, path, text) => ({ name, path, clicks: [], text });
const buildTab = (name, text) => ({ name: `${name} tab`, clicks: [['tab', name]], text });
const buildPressedView = (buttonNames, text) => ({
  name: `After ${buttonNames.at(-1)}`,
  clicks: buttonNames.map((name) => ['button', name]),
  text,
});

const listPipelineViews = ({ draft, offer }) => [
  buildScreen('Pipeline', '/pipeline', 'Riley Sample'),
  buildTab('Assigned to me', 'Nothing assigned to you'),
  buildScreen('New opportunity', '/opportunities/new', 'Project types'),
  buildScreen('Incoming offer', `/opportunities/${offer.id}`, 'If you accept'),
  buildScreen('Edit opportunity', `/opportunities/${draft.opportunityId}/edit`, 'Project types'),
  buildScreen('Opportunity', `/opportunities/${draft.opportunityId}`, 'Bids and take-offs'),
  buildPressedView(['Opportunity actions'], 'Edit details'),
  buildPressedView(['New proposal'], 'Start blank'),
  buildPressedView(['Assign a member', 'Due date'], 'Sun'),
  buildPressedView(['Photo: kitchen.png'], 'kitchen.png'),
  buildScreen('Bids', `/proposals/${draft.id}/bids`, 'Drywall repair'),
  buildScreen('Messages', `/proposals/${draft.id}/messages`, 'Does the sink stay?'),
];

const listDraftViews = ({ draft }) => [
  buildScreen('Scope', `/proposals/${draft.id}/scope`, 'Cabinets as drawn'),
  buildPressedView(['Add line'], 'Often in this kind of job'),
  buildPressedView(['Cabinets as drawn'], 'Choose a product'),
  buildPressedView(['Measure Kitchen'], 'Add window'),
  buildScreen('Pricing', `/proposals/${draft.id}/pricing`, 'Cost worksheet'),
  buildTab('Options', 'Upgrade 1'),
  buildPressedView(['Add an allowance'], 'Plumbing as drawn'),
  buildTab('Pages', 'Page order'),
  buildTab('Layout', 'Prepared for'),
  buildScreen('Preview', `/proposals/${draft.id}/preview`, 'Draft version 1'),
];

const listVersionViews = ({ sentProposal }) => [
  buildScreen('Version', `/proposals/${sentProposal.id}/versions/1`, 'Copy link'),
  buildPressedView(['Resend by e-mail'], 'Recipient'),
  buildPressedView(['Record a paper acceptance'], 'Signed by'),
  buildScreen('Signing', `/proposals/${sentProposal.id}/versions/1/sign`, 'Type it instead'),
];

const listCompanyViews = () => [
  buildScreen('Products', '/library', 'Bar faucet'),
  buildTab('Presets', 'Built in'),
  buildTab('Keyword rules', 'Try a sentence'),
  buildTab('Custom pages', 'No custom pages yet'),
  buildScreen('New product', '/library/products/new', 'SKU (optional)'),
  buildScreen('Built-in preset', '/library/presets/kitchen', 'Copy and change'),
  buildScreen('New trade module', '/library/tradeModules/new', 'Add item'),
  buildPressedView(['Add item'], 'Add option'),
  buildScreen('Import', '/library/import', 'Bring in a price list'),
  buildScreen('Team', '/team', 'Priya Sample'),
  buildPressedView(['Invite a teammate'], 'Send invitation'),
  buildScreen('Settings', '/settings', 'Sign out'),
  buildScreen('Company profile', '/settings/company', 'Brand color'),
  buildScreen('Delete account', '/settings/delete-account', 'What happens'),
  buildScreen('Sync', '/sync', 'Everything is saved'),
];

const listBidderViews = ({ draft }) => [
  buildScreen('Empty Pipeline', '/pipeline', 'No opportunities yet'),
  buildTab('Assigned to me', 'Submitted'),
  buildScreen('Assigned proposal', `/proposals/${draft.id}/assigned`, 'Revise bid'),
  buildPressedView(['Revise bid'], 'Inclusions'),
  buildScreen('Free plan', '/settings/plan', 'What Pro adds'),
  buildScreen('Team of one', '/team', 'just you so far'),
  buildPressedView(['Invite a teammate'], 'Upgrade to Pro'),
];

const listEstimatorViews = ({ draft }) => [
  buildScreen('Assigned take-off', `/proposals/${draft.id}/assigned`, 'Submit take-off'),
  buildPressedView(['Submit take-off'], 'Your take-off'),
  buildScreen('Incoming message', `/proposals/${draft.id}/messages`, 'Today'),
];

const listReferrerViews = ({ offer }) => [
  buildScreen('Offered by me', '/pipeline?tab=offered', 'Robin Sample'),
  buildScreen('Opportunity status', `/opportunities/${offer.id}/status`, 'Stage history'),
  buildScreen('Missing proposal', '/proposals/missing/scope', 'isn’t available'),
];

const listNewUserViews = () => [{ name: 'Complete profile', clicks: [], text: 'Your role' }];

/** The tour of a signed-out page that was opened at /sign-in-link. */
export const SIGNED_OUT_VIEWS = [
  { name: 'Sign-in link', clicks: [], text: 'Check your inbox' },
  buildPressedView(['Back to sign in'], 'Forgot password?'),
  buildPressedView(['Forgot password?'], 'Reset your password'),
  buildPressedView(['Back to sign in', 'Sign up'], 'Create your account'),
];

/** `userKey` names a user of the scenario from arrangeTourScenario, which `listViews` takes. */
export const TOURS = [
  { title: 'the pipeline screens', userKey: 'owner', listViews: listPipelineViews },
  { title: 'the draft screens', userKey: 'owner', listViews: listDraftViews },
  { title: 'the version screens', userKey: 'owner', listViews: listVersionViews },
  { title: 'the company screens', userKey: 'owner', listViews: listCompanyViews },
  { title: 'a bidder’s screens', userKey: 'bidder', listViews: listBidderViews },
  { title: 'an estimator’s screens', userKey: 'estimator', listViews: listEstimatorViews },
  { title: 'a referrer’s screens', userKey: 'referrer', listViews: listReferrerViews },
  { title: 'a new user’s screens', userKey: 'newUser', listViews: listNewUserViews },
];

// Runs in the page. The app follows a history event without loading again.
function pushHistoryEntry(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

export async function openView(page, { path, clicks, text }) {
  const dialog = page.getByRole('dialog');
  await page.getByRole('main').waitFor();
  if (await dialog.isVisible()) await dialog.getByRole('button', { name: 'Close' }).click();
  if (path && !page.url().endsWith(path)) await page.evaluate(pushHistoryEntry, path);
  for (const [role, name] of clicks) await page.getByRole(role, { name }).click();
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  const spinners = page.getByRole('progressbar', { name: /^(Loading|Preparing|Opening)/ });
  await spinners.first().waitFor({ state: 'hidden' });
}

/** Resolves once the app has laid itself out for `viewport`. */
export async function resizePage(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
