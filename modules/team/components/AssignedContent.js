// Lays out an assignee's cards and the scope: beside each other when wide, else in one list.

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, ScrollPane, Text, TwoPane } from '@components/common';
import { SIZES, SPACING } from '@constants/theme';
import { useIsWide } from '@hooks/useIsWide';
import { selectSections } from '@lib/team/assignedScope';
import { ScopeSummary } from '@modules/scope';

function AssignedScope({ scope, sectionIds, children }) {
  const [isWholeScope, setIsWholeScope] = useState(false);
  const assignedScope = useMemo(() => selectSections(scope, sectionIds), [scope, sectionIds]);

  const header = (
    <View style={styles.header}>
      {children}
      <Row wrap justify="space-between" style={styles.titleRow}>
        <Text role="heading" aria-level={2} variant="header">
          Scope
        </Text>
        {sectionIds.length > 0 && (
          <Button
            variant="link"
            label={isWholeScope ? 'Show only your part' : 'Show the whole scope'}
            onPress={() => setIsWholeScope(!isWholeScope)}
          />
        )}
      </Row>
    </View>
  );

  return (
    <ScopeSummary
      workingCopy={isWholeScope ? scope : assignedScope}
      sectionIds={sectionIds}
      ListHeaderComponent={header}
    />
  );
}

/** `scope` is the working copy, or null if the scope is not readable or not loaded. */
export default function AssignedContent({ scope, sectionIds, children }) {
  const isWide = useIsWide();
  const cardPane = <ScrollPane>{children}</ScrollPane>;
  if (!scope) return cardPane;

  const scopeList = (
    <AssignedScope scope={scope} sectionIds={sectionIds}>
      {!isWide && children}
    </AssignedScope>
  );
  return isWide ? <TwoPane primary={cardPane} secondary={scopeList} /> : scopeList;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg },
  titleRow: { minHeight: SIZES.touchTarget },
});
