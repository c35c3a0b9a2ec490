// The screen's tabs, the summary of what blocks sending, and the selected tab's content.

import { dequal } from 'dequal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, TopTabs } from '@components/common';
import { SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';
import { findPricingProblems } from '@lib/document/sendChecks';

import { getProblemTab } from '../pricingProblems';
import { FocusRequestContext, useProblemNavigation } from '../problemFocus';
import LayoutTab from './LayoutTab';
import OptionsTab from './OptionsTab';
import PagesTab from './PagesTab';
import PriceTab from './PriceTab';

const WIDE_TABS = [
  { value: 'price', label: 'Price', Content: PriceTab },
  { value: 'options', label: 'Options', Content: OptionsTab },
  { value: 'pages', label: 'Pages', Content: PagesTab },
];
const PHONE_TABS = [...WIDE_TABS, { value: 'layout', label: 'Layout', Content: LayoutTab }];

function summarizeProblems([firstProblem, ...otherProblems]) {
  if (otherProblems.length === 0) return firstProblem?.message;
  return `${firstProblem.message} Then ${otherProblems.length} more to fix before you send.`;
}

const TabBar = memo(function TabBar({ tabs, problems, ...tabProps }) {
  const tabsWithBadges = tabs.map(({ value, label }) => ({
    value,
    label,
    badgeCount: problems.filter((problem) => getProblemTab(problem) === value).length,
  }));
  return <TopTabs label="Pricing and layout" tabs={tabsWithBadges} {...tabProps} />;
}, dequal);

export default function PricingTabs({ workingCopy, content, showProblems }) {
  const problems = showProblems ? findPricingProblems(content) : [];
  const { tab, setTab, focusRequest } = useProblemNavigation(problems, showProblems);
  const tabs = useIsWide() ? WIDE_TABS : PHONE_TABS;
  const selectedTab = tabs.find(({ value }) => value === tab) ?? tabs[0];

  return (
    <>
      <TabBar tabs={tabs} problems={problems} value={selectedTab.value} onChange={setTab} />
      <Banner tone="danger" message={summarizeProblems(problems)} style={styles.problems} />
      <FocusRequestContext value={focusRequest}>
        <selectedTab.Content workingCopy={workingCopy} content={content} problems={problems} />
      </FocusRequestContext>
    </>
  );
}

const styles = StyleSheet.create({
  problems: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
});
