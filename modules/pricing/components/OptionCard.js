// A card of optional entries, which is only a hint and an Add button while it has none.

import { Children } from 'react';

import { Button, Card, Text } from '@components/common';

import { optionStyles } from './optionStyles';

export default function OptionCard({
  hint,
  error,
  addLabel,
  onAdd,
  canAdd = true,
  menu,
  children,
  ...cardProps
}) {
  const action = (
    <>
      <Button
        variant="link"
        icon="add"
        label="Add"
        aria-label={addLabel}
        disabled={!canAdd}
        onPress={onAdd}
      />
      {menu}
    </>
  );
  return (
    <Card isList action={action} {...cardProps}>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger" style={optionStyles.entry}>
          {error}
        </Text>
      )}
      {Children.toArray(children).length > 0 ? (
        children
      ) : (
        <Text variant="caption" style={optionStyles.entry}>
          {hint}
        </Text>
      )}
    </Card>
  );
}
