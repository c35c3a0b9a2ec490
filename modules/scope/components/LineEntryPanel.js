// The body of the add-line dialog: the target group, and a tab for each way to add a line.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DialogScrollView, Dropdown, FormField, TopTabs } from '@components/common';
import { SPACING } from '@constants/theme';
import { OptionDropdowns } from '@modules/library';

import CatalogSearch from './CatalogSearch';

const MODE_TABS = [
  { value: 'search', label: 'Search' },
  { value: 'browse', label: 'By trade' },
  { value: 'custom', label: 'Custom' },
];

const convertToOption = ({ id, name }) => ({ value: id, label: name });

function TradeForm({ entry }) {
  const { mode, module } = entry;
  const [isTradeOpen, setIsTradeOpen] = useState(!module);
  const addAndOpenLine = (item, option) =>
    entry.setOpenLineId(entry.addCatalogLine({ module, item, option }));

  return (
    <DialogScrollView contentContainerStyle={styles.form}>
      <Dropdown
        label="Trade"
        options={entry.modules.map(convertToOption)}
        value={module?.id}
        onChange={entry.setModuleId}
        isOpen={isTradeOpen}
        onOpenChange={setIsTradeOpen}
      />
      {mode === 'browse' && module && !isTradeOpen && (
        <OptionDropdowns module={module} onPick={addAndOpenLine} />
      )}
      {mode === 'custom' && (
        <FormField
          control={entry.customForm.control}
          name="freeText"
          label="Description"
          placeholder="The work, as the client should read it"
          multiline
          autoFocus
        />
      )}
    </DialogScrollView>
  );
}

/** `entry` is the result of useLineEntry. */
export default function LineEntryPanel({ workingCopy, entry, history }) {
  const [query, setQuery] = useState('');
  return (
    <>
      {workingCopy.groups.length > 1 && (
        <Dropdown
          label="Add to"
          isLabelHidden
          icon="albums-outline"
          options={workingCopy.groups.map(convertToOption)}
          value={entry.group.id}
          onChange={entry.setGroupId}
          style={styles.group}
        />
      )}
      <TopTabs label="How to add" tabs={MODE_TABS} value={entry.mode} onChange={entry.setMode} />
      {entry.mode === 'search' ? (
        <CatalogSearch
          key={entry.group.id}
          workingCopy={workingCopy}
          group={entry.group}
          modules={entry.modules}
          history={history}
          query={query}
          onQueryChange={setQuery}
          onAdd={entry.addCatalogLine}
          onCustom={entry.startCustomLine}
        />
      ) : (
        <TradeForm key={entry.mode} entry={entry} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  form: { gap: SPACING.lg, padding: SPACING.lg },
});
