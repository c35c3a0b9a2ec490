// The Price tab: the method, its price fields, tax and the worksheet, in one virtualized list.

import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, EmptyState, VirtualList } from '@components/common';
import { SPACING } from '@constants/theme';
import { useStableCallback } from '@hooks/useStableCallback';
import { findById } from '@lib/collections';
import { calculateTotals } from '@lib/pricing/totals';
import { buildWorksheet } from '@lib/pricing/worksheet';

import { buildPriceRows } from '../priceRows';
import { useProblemScrolling } from '../problemFocus';
import JobPriceCard from './JobPriceCard';
import MethodControl from './MethodControl';
import PriceListRow from './PriceListRow';
import PriceSettingsCard from './PriceSettingsCard';

const renderRow = ({ item }) => <PriceListRow row={item} />;

export default function PriceTab({ workingCopy, content, problems }) {
  const { groups, sections, lines, costs, prices } = workingCopy;
  // The control and the total show a new method at once. Its fields follow in an interruptible render.
  const method = useDeferredValue(content.pricing.method);
  const pricing = { ...content.pricing, method };
  const [isOpenByMethod, setIsOpenByMethod] = useState({ per_product: true });
  const isWorksheetOpen = Boolean(isOpenByMethod[method]);
  const setIsWorksheetOpen = useStableCallback((isOpen) =>
    setIsOpenByMethod({ ...isOpenByMethod, [method]: isOpen }),
  );
  const worksheet = useMemo(
    () => buildWorksheet({ groups, sections, lines, costs }),
    [groups, sections, lines, costs],
  );
  const rows = buildPriceRows({ worksheet, prices, problems, method, isWorksheetOpen });
  const scrollingProps = useProblemScrolling(rows);

  const header = (
    <View style={styles.header}>
      <MethodControl method={content.pricing.method} />
      {lines.length === 0 && <Banner message="The scope is empty. Go back to add its lines." />}
      <JobPriceCard pricing={pricing} problems={problems} worksheet={worksheet} />
      {method === 'none' ? (
        <EmptyState
          icon="eye-off-outline"
          title="Prices are hidden"
          hint="The client sees the scope without any amount. What you entered is kept for when you switch back."
        />
      ) : (
        <PriceSettingsCard
          totals={calculateTotals(content)}
          ownTaxRatePct={findById(prices, 'proposal')?.taxRatePct}
          worksheet={worksheet}
          isWorksheetOpen={isWorksheetOpen}
          onWorksheetOpenChange={setIsWorksheetOpen}
        />
      )}
    </View>
  );

  return (
    <VirtualList
      {...scrollingProps}
      data={rows}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      renderItem={renderRow}
      ListHeaderComponent={header}
      // On Android, clipping a focused field that the keyboard covers takes its focus.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
});
