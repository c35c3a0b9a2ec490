// Optional upgrades, each with a price that stays outside the total until the client picks it.

import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text, TextField } from '@components/common';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@lib/limits';

import { usePricingActions } from '../PricingContext';
import { findProblemMessage } from '../pricingProblems';
import MoneyField from './MoneyField';
import OptionCard from './OptionCard';
import { optionStyles } from './optionStyles';
import { useProblemInputRef } from '../problemFocus';

function UpgradeRow({ upgrade, number, isAccepted, problems }) {
  const { savePrice, deletePrice } = usePricingActions();
  const { id } = upgrade;
  const titleField = `upgradeTitle:${id}`;
  const priceField = `upgradePrice:${id}`;
  const titleRef = useProblemInputRef(titleField);
  const priceRef = useProblemInputRef(priceField);
  return (
    <View role="group" aria-label={`Upgrade ${number}`} style={optionStyles.entry}>
      <Row style={optionStyles.entryHeading}>
        <Text variant="strong" style={optionStyles.fill}>
          Upgrade {number}
          {isAccepted && ' (accepted, in the total)'}
        </Text>
        <IconButton
          icon="trash-outline"
          label={`Remove upgrade ${number}`}
          onPress={() => deletePrice(id, 'Upgrade removed.')}
        />
      </Row>
      <TextField
        ref={titleRef}
        label="Name"
        maxLength={MAX_NAME_LENGTH}
        value={upgrade.title}
        error={findProblemMessage(problems, titleField)}
        onChange={(title) => savePrice(id, { title })}
      />
      <TextField
        label="Description (optional)"
        multiline
        maxLength={MAX_TEXT_LENGTH}
        inputStyle={styles.description}
        value={upgrade.description}
        onChange={(description) => savePrice(id, { description })}
      />
      <MoneyField
        ref={priceRef}
        label="Price"
        value={upgrade.amount}
        error={findProblemMessage(problems, priceField)}
        onChange={(amount) => savePrice(id, { amount })}
      />
    </View>
  );
}

export default function UpgradesCard({ upgrades, acceptedIds = [], problems }) {
  const { addUpgrade } = usePricingActions();
  return (
    <OptionCard
      title="Optional upgrades"
      icon="sparkles-outline"
      hint="Extras the client can choose, priced outside the total."
      addLabel="Add an upgrade"
      onAdd={addUpgrade}
    >
      {upgrades.map((upgrade, index) => (
        <UpgradeRow
          key={upgrade.id}
          upgrade={upgrade}
          number={index + 1}
          isAccepted={acceptedIds.includes(upgrade.id)}
          problems={problems}
        />
      ))}
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 72 },
});
