// A searchable list of the user's own opportunities, for use inside a dialog.

import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, SearchField } from '@components/common';
import { SPACING } from '@constants/theme';

import OpportunityList from './components/OpportunityList';
import OpportunityRow from './components/OpportunityRow';
import { useOpportunityList } from './useOpportunityList';

export default function OpportunityPicker({ onPick }) {
  const [searchText, setSearchText] = useState('');
  const list = useOpportunityList({ tab: 'mine', searchText });

  return (
    <OpportunityList
      list={list}
      RowComponent={OpportunityRow}
      header={
        <SearchField
          label="Search by client or address"
          value={searchText}
          onChange={setSearchText}
          style={styles.search}
        />
      }
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No matches"
          hint="Try the start of a name or street."
        />
      }
      onOpen={onPick}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.md },
});
