// The estimator and the two plumbers on the sample kitchen, and their messages.

import { addCalendarDays, getToday } from '../../lib/dates.js';
import { hashAssignedScope } from '../../lib/team/assignedScope.js';
import { TEAM_THREAD } from '../../lib/team/assignments.js';
import { writeDocuments } from './arrangers.js';
import { runDaysAgo } from './clock.js';
import { buildMessages } from './messageBuilder.js';
import { arrangeAssignment } from './teamArrangers.js';

const BID = {
  amount: '3850.00',
  inclusions: 'Labor, new stops and supply lines, and the plumbing inspection.',
  exclusions: 'Sink, faucet and disposal. Drywall repair.',
};

/** Returns rows of [days ago, assignee, options of arrangeAssignment]. */
function listAssignments({ estimator, firstPlumber, secondPlumber }, workingCopy) {
  const plumbing = workingCopy.sections.find(({ tradeModuleId }) => tradeModuleId === 'plumbing');
  const sectionIds = [plumbing.id];
  const terms = { perms: ['scope', 'photos', 'files'], isAccepted: true };
  const bidTerms = { ...terms, purpose: 'bid', sectionIds, dueAt: addCalendarDays(getToday(), -2) };
  const bid = { ...BID, scopeHash: hashAssignedScope(workingCopy, sectionIds) };
  return [
    [6, secondPlumber, bidTerms],
    [4, firstPlumber, { ...bidTerms, bid }],
    [0.2, estimator, { ...terms, purpose: 'estimate', dueAt: addCalendarDays(getToday(), 3) }],
  ];
}

/** Returns rows of [days ago, author, thread, body]. */
function listMessages({ proContractor: owner, estimator, firstPlumber, secondPlumber }) {
  return [
    [3.99, firstPlumber, firstPlumber.userId, 'My bid is in. Does the sink stay under the window?'],
    [3.95, owner, firstPlumber.userId, 'It does. Thanks for the quick turnaround.'],
    [1.1, owner, secondPlumber.userId, 'Are you still planning to bid on this one?'],
    [0.9, secondPlumber, secondPlumber.userId, 'Yes, sorry. I am waiting on one supplier price.'],
    [0.19, owner, TEAM_THREAD, 'Could you check the cabinet run against the floor plan?'],
    [0.05, estimator, TEAM_THREAD, 'I get 26 LF too. The estimate will be ready tomorrow.'],
  ];
}

export async function seedAssignments(users, workingCopy) {
  const { proposal } = workingCopy;
  for (const [dayCount, assignee, options] of listAssignments(users, workingCopy)) {
    await runDaysAgo(dayCount, () =>
      arrangeAssignment(users.proContractor, proposal, assignee, options),
    );
  }
  for (const [dayCount, author, thread, body] of listMessages(users)) {
    await runDaysAgo(dayCount, () =>
      writeDocuments(buildMessages(proposal, author, thread, [body])),
    );
  }
}
