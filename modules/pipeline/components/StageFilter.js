// A scrolling row of stage cards with counts. A tap filters by that stage, and another clears it.

import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@components/common';
import { COLORS, RADII, SPACING, TONES } from '@constants/theme';
import { STAGE_LABELS } from '@lib/stages';

import { STAGE_APPEARANCE } from '../stageAppearance';

function StageCard({ stage, count, isSelected, onPress }) {
  const { icon, tone } = STAGE_APPEARANCE[stage];
  const color = TONES[tone].text;
  const countText = count?.toLocaleString('en-US') ?? '–';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${STAGE_LABELS[stage]}: ${countText}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={[styles.strip, { backgroundColor: color }]} />
      <Row justify="space-between">
        <Text variant="header" isTabular>
          {countText}
        </Text>
        <Icon name={icon} size={15} style={{ color }} />
      </Row>
      <Text variant="label">{STAGE_LABELS[stage]}</Text>
    </Touchable>
  );
}

export default function StageFilter({ stages, counts, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filter by stage"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.cards}
    >
      {stages.map((stage) => (
        <StageCard
          key={stage}
          stage={stage}
          count={counts?.[stage]}
          isSelected={stage === value}
          onPress={() => onChange(stage === value ? null : stage)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  cards: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    minWidth: 52,
    flexGrow: 1,
    overflow: 'hidden',
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selectedCard: { borderColor: COLORS.accent, backgroundColor: COLORS.selected },
  strip: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
});
