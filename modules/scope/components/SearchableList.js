// A search box over a virtualized list in titled sections, which fills the body of a dialog.

import { SectionList, StyleSheet } from 'react-native';

import { Divider, renderDialogScrollView, SearchField, Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';

function renderSectionHeader({ section }) {
  return (
    <Text role="heading" aria-level={3} variant="label" style={styles.heading}>
      {section.title}
    </Text>
  );
}

/** `searchProps` go to the SearchField. `sections` are { title, data }; empty ones are hidden. */
export default function SearchableList({ searchProps, sections, ...listProps }) {
  return (
    <>
      <SearchField style={styles.search} {...searchProps} />
      <SectionList
        // A new search starts a new list, scrolled to its best match.
        key={searchProps.value}
        sections={sections.filter(({ data }) => data.length > 0)}
        renderSectionHeader={renderSectionHeader}
        ItemSeparatorComponent={Divider}
        stickySectionHeadersEnabled={false}
        renderScrollComponent={renderDialogScrollView}
        windowSize={3}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.surfaceMuted,
  },
});
