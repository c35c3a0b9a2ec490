// What an assignee has been asked for, by whom and by when.

import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, Text } from '@components/common';
import { formatLongDate } from '@lib/dates';
import { getOpportunityPath } from '@lib/documentPaths';
import { describeSections } from '@lib/team/assignedScope';
import { formatPerms, PURPOSE_PHRASES } from '@lib/team/assignments';
import { useDocument } from '@services/sync';

import AssignmentChip from './AssignmentChip';
import LabeledText from './LabeledText';
import PersonAvatar from './PersonAvatar';

/** `scope` is the working copy, or null if the scope is not readable or not loaded. */
export default function RequestCard({ assignment, opportunityId, scope, children }) {
  const { document: opportunity } = useDocument(getOpportunityPath(opportunityId));
  const { ownerName, companyName, purpose, perms, dueAt, sectionIds } = assignment;

  return (
    <Card>
      <Row gap="md">
        <PersonAvatar name={ownerName} />
        <View style={styles.fill}>
          <Text variant="strong">
            {ownerName} asked you for {PURPOSE_PHRASES[purpose]}
          </Text>
          <Text variant="caption">{companyName}</Text>
        </View>
      </Row>
      <Divider />
      <Row>
        <LabeledText
          label="Due"
          text={dueAt ? formatLongDate(dueAt) : 'No due date'}
          style={styles.fill}
        />
        <AssignmentChip assignment={assignment} />
      </Row>
      <LabeledText
        label="Job"
        text={[opportunity?.clientName, opportunity?.address].filter(Boolean).join('\n')}
      />
      <LabeledText label="Sections" text={scope && describeSections(scope, sectionIds)} />
      <LabeledText label="Shared with you" text={formatPerms(perms)} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
