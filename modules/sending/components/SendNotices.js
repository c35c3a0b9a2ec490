// What to know before sending a draft: the problems that block it, or a validity date that is past.

import { Banner } from '@components/common';
import { formatLongDate } from '@lib/dates';

const MAX_LISTED_PROBLEM_COUNT = 3;

function listProblemMessages(problems) {
  const messages = problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem) => problem.message);
  const unlistedCount = problems.length - messages.length;
  return unlistedCount > 0 ? [...messages, `And ${unlistedCount} more.`] : messages;
}

export default function SendNotices({ document, problems, onFix }) {
  const action = { label: 'Fix', onPress: onFix };
  if (problems.length > 0) {
    return (
      <Banner
        tone="danger"
        title="Not ready to send"
        message={listProblemMessages(problems).join('\n')}
        action={action}
      />
    );
  }
  const { validUntil, date } = document;
  if (!validUntil || validUntil >= date) return null;
  return (
    <Banner
      tone="warning"
      message={`It was valid until ${formatLongDate(validUntil)}, so your client can’t accept it.`}
      action={action}
    />
  );
}
