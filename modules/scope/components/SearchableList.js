// A search box over a virtualized list in titled sections, which fills the body of a dialog.

import { FlatList, StyleSheet } from 'react-native';

import { Divider, renderDialogScrollView, SearchField, Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { useSearchList } from '@hooks/useSearchList';

function listRows(sections) {
  return sections.flatMap(({ title, data }) =>
    data.map((item, index) => ({ item, heading: index === 0 ? title : null })),
  );
}

function SectionHeading({ title }) {
  return (
    <Text role="heading" aria-level={3} variant="label" style={styles.heading}>
      {title}
    </Text>
  );
}

/** `searchProps` go to the SearchField. `sections` are { title, data }; empty ones are hidden. */
export default function SearchableList({ searchProps, sections, renderItem, ...listProps }) {
  const searchListProps = useSearchList(searchProps.value);
  const renderRow = ({ item: { item, heading } }) => (
    <>
      {heading ? <SectionHeading title={heading} /> : <Divider />}
      {renderItem({ item })}
    </>
  );

  return (
    <>
      <SearchField style={styles.search} {...searchProps} />
      <FlatList
        data={listRows(sections)}
        renderItem={renderRow}
        renderScrollComponent={renderDialogScrollView}
        // On Android, clipping a focused field that the keyboard covers takes its focus.
        removeClippedSubviews={false}
        {...searchListProps}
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
