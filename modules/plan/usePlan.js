// The company's plan, and its sends in the current month.

import { useMemo } from 'react';

import { useNow } from '@hooks/useNow';
import { getUsagePath } from '@lib/documentPaths';
import { FREE_SENDS_PER_MONTH } from '@lib/limits';
import { getEffectivePlan, getUsageMonth } from '@lib/plan';
import { useAccount } from '@modules/account';
import { useDocument } from '@services/sync';

/** Returns { isPro, sendCount, remainingSendCount }. The last is Infinity on Pro. */
export function usePlan() {
  const { company } = useAccount();
  const now = useNow();
  const month = useMemo(() => getUsageMonth(now, company.timeZone), [now, company.timeZone]);
  const { document: usage } = useDocument(getUsagePath(company.id, month));

  const isPro = getEffectivePlan(company, now) === 'pro';
  const sendCount = usage?.sendCount ?? 0;
  const remainingSendCount = isPro ? Infinity : Math.max(FREE_SENDS_PER_MONTH - sendCount, 0);
  return { isPro, sendCount, remainingSendCount };
}
