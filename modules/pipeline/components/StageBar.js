// An opportunity's progress from New to Won, and the buttons that close or reopen it by hand.

import { StyleSheet, View } from 'react-native';

import { Button, Card, Row, Text } from '@components/common';
import { COLORS, SPACING } from '@constants/theme';
import { CLOSED_STAGES, getReopenedStage, OPEN_STAGES, STAGE_LABELS } from '@lib/stages';

import { setOpportunityStage } from '../opportunityService';

const CLOSED_COLORS = { won: 'success', lost: 'danger' };

export default function StageBar({ opportunity }) {
  const { stage, referrerName } = opportunity;
  const steps = [...OPEN_STAGES, stage === 'lost' ? 'lost' : 'won'];
  const color = CLOSED_COLORS[stage] ?? 'accent';
  const setStage = (nextStage) => setOpportunityStage(opportunity, nextStage);

  return (
    <Card isList>
      <Row
        accessible
        role="status"
        aria-label={`Stage: ${STAGE_LABELS[stage]}`}
        gap="xs"
        align="flex-start"
        style={styles.steps}
      >
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <View
              style={[
                styles.bar,
                index <= steps.indexOf(stage) && { backgroundColor: COLORS[color] },
              ]}
            />
            <Text variant="label" color={step === stage ? color : 'muted'} style={styles.stepLabel}>
              {STAGE_LABELS[step]}
            </Text>
          </View>
        ))}
      </Row>
      <Row wrap justify="flex-end" style={styles.actions}>
        {Boolean(referrerName) && (
          <Text variant="caption" numberOfLines={2} style={styles.referrer}>
            Referred by {referrerName}
          </Text>
        )}
        {CLOSED_STAGES.includes(stage) ? (
          <Button
            variant="link"
            label="Reopen"
            onPress={() => setStage(getReopenedStage(opportunity))}
          />
        ) : (
          <>
            <Button variant="link" label="Mark lost" onPress={() => setStage('lost')} />
            <Button variant="link" label="Mark won" onPress={() => setStage('won')} />
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { padding: SPACING.lg, paddingBottom: SPACING.md },
  step: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  // The steps are equally wide until large text needs more room for one of them.
  stepLabel: { minWidth: 66 },
  bar: { height: 4, borderRadius: 2, backgroundColor: COLORS.border },
  actions: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  referrer: { flex: 1 },
});
