// The optional upgrades as checkboxes, with the total and payments that follow them.

import { Checkbox, Divider, Text } from '@components/common';
import { summarizePrice } from '@lib/document/labels';
import { formatMoney, formatSignedMoney } from '@lib/money';
import { calculateTotals, listOptionalUpgrades } from '@lib/pricing/totals';

import AmountRow from './AmountRow';

/** `value` is the array of chosen upgrade ids. */
export default function UpgradesField({ document, value, onChange }) {
  const upgrades = listOptionalUpgrades(document);
  const { rows, total } = summarizePrice(document, value);
  const { payments } = calculateTotals(document, value);

  function setUpgrade(upgradeId, isChosen) {
    onChange(isChosen ? [...value, upgradeId] : value.filter((id) => id !== upgradeId));
  }

  return (
    <>
      {upgrades.length > 0 && <Text variant="label">Optional upgrades</Text>}
      {upgrades.map(({ id, title, description, amount }) => (
        <Checkbox
          key={id}
          label={title}
          hint={description}
          value={value.includes(id)}
          onChange={(isChosen) => setUpgrade(id, isChosen)}
          trailing={
            <Text variant="strong" isTabular>
              {formatSignedMoney(amount)}
            </Text>
          }
        />
      ))}
      {upgrades.length > 0 && <Divider />}
      {rows.map((row, index) => (
        <AmountRow key={index} {...row} />
      ))}
      <AmountRow {...total} isTotal />
      {payments.length > 0 && (
        <>
          <Divider />
          <Text variant="label">Payment schedule</Text>
        </>
      )}
      {payments.map(({ label, amount }, index) => (
        <AmountRow key={index} label={label} value={formatMoney(amount)} />
      ))}
    </>
  );
}
