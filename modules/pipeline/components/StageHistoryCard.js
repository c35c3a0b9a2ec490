// The stages that an opportunity has had, with their dates, newest first.

import { StyleSheet, View } from 'react-native';

import { Card, Icon, ListRow } from '@components/common';
import { SPACING, TONES } from '@constants/theme';
import { formatInstant } from '@lib/dates';
import { listVisibleStageChanges, STAGE_LABELS } from '@lib/stages';

import { STAGE_APPEARANCE } from '../stageAppearance';
import StageChip from './StageChip';

export default function StageHistoryCard({ opportunity }) {
  const currentStage = (
    <View role="status" aria-label="Current stage" style={styles.currentStage}>
      <StageChip stage={opportunity.stage} />
    </View>
  );

  return (
    <Card
      role="group"
      aria-label="Stage history"
      title="Stage history"
      icon="time-outline"
      action={currentStage}
      isList
    >
      {listVisibleStageChanges(opportunity.stageHistory).map(({ stage, changedAt }) => {
        const { icon, tone } = STAGE_APPEARANCE[stage];
        return (
          <ListRow
            key={`${changedAt} ${stage}`}
            leading={<Icon name={icon} style={{ color: TONES[tone].text }} />}
            title={STAGE_LABELS[stage]}
            subtitle={formatInstant(changedAt)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  currentStage: { paddingRight: SPACING.sm },
});
