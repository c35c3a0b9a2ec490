// The chosen file, with dropdowns that correct its guessed sheet and columns.

import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Dropdown, Row, Text } from '@components/common';
import { FIELD_LABELS, guessLayout, listColumns } from '@lib/priceList/columns';

const NO_COLUMN_OPTION = { value: null, label: 'None' };

/** `onChange` receives the changed `priceList`. */
export default function ColumnsCard({ priceList, disabled, onChange, onPickFile }) {
  const { fileName, sheets, sheetIndex, layout } = priceList;
  const { rows } = sheets[sheetIndex];
  const columnOptions = useMemo(
    () =>
      listColumns(rows, layout.headerIndex).map(({ index, heading, sample }) => ({
        value: index,
        label: heading || `Column ${index + 1}: ${sample}`,
      })),
    [rows, layout.headerIndex],
  );

  function selectSheet(index) {
    onChange({ ...priceList, sheetIndex: index, layout: guessLayout(sheets[index].rows) });
  }

  function selectColumn(field, index) {
    onChange({
      ...priceList,
      layout: { ...layout, columns: { ...layout.columns, [field]: index } },
    });
  }

  return (
    <Card
      title="Match the columns"
      icon="document-text-outline"
      action={
        <Button label="Change file" variant="link" disabled={disabled} onPress={onPickFile} />
      }
    >
      <Text color="secondary" numberOfLines={2}>
        {fileName}
      </Text>
      {sheets.length > 1 && (
        <Dropdown
          label="Sheet"
          options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={sheetIndex}
          disabled={disabled}
          onChange={selectSheet}
        />
      )}
      <Row wrap align="flex-start" gap="md">
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
          <Dropdown
            key={field}
            label={`${label} column`}
            options={field === 'name' ? columnOptions : [NO_COLUMN_OPTION, ...columnOptions]}
            value={layout.columns[field]}
            disabled={disabled}
            onChange={(index) => selectColumn(field, index)}
            style={styles.column}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 240 },
});
