// The fields that follow a line's item and option: quantity, unit, product, supplier and free text.

import { StyleSheet } from 'react-native';

import { ChipGroup, Dropdown, Row } from '@components/common';
import { UNITS } from '@lib/catalog';
import { findById } from '@lib/collections';
import { SUPPLY_LABELS } from '@lib/document/labels';
import { toOptions } from '@lib/options';

import { useBuilder } from '../BuilderContext';
import FreeTextField from './FreeTextField';
import MeasureFields from './MeasureFields';
import ProductField from './ProductField';
import QuantityField from './QuantityField';

const SUPPLY_OPTIONS = [{ value: null, label: 'By us' }, ...toOptions(SUPPLY_LABELS)];

// A product or a company module can give a line a unit that the catalog does not list.
function listUnitOptions(currentUnit) {
  const units = [...new Set([...UNITS, currentUnit])].filter(Boolean);
  return [...units.map((unit) => ({ value: unit, label: unit })), { value: '', label: 'None' }];
}

export default function LineFields({ workingCopy, line, isDirty, onChooseProduct, onDirtyChange }) {
  const { commands } = useBuilder();
  const { groupId } = findById(workingCopy.sections, line.sectionId);
  const { room } = findById(workingCopy.groups, groupId);
  const updateLine = (fields) => commands.updateDocument('lines', line.id, fields);
  const isCustom = !line.itemLabel;
  const freeTextField = <FreeTextField line={line} onDirtyChange={onDirtyChange} />;

  return (
    <>
      {isCustom && freeTextField}
      <Row align="flex-start">
        <QuantityField line={line} style={styles.fill} />
        <Dropdown
          label="Unit"
          options={listUnitOptions(line.unit)}
          value={line.unit}
          onChange={(unit) => updateLine({ unit })}
          style={styles.fill}
        />
      </Row>
      <MeasureFields line={line} room={room} />
      <ProductField line={line} disabled={isDirty} onChoose={onChooseProduct} />
      <ChipGroup
        label="Supply"
        options={SUPPLY_OPTIONS}
        value={line.supply}
        onChange={(supply) => updateLine({ supply })}
      />
      {!isCustom && freeTextField}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
