// Adds a line to a preset, or edits `line` of the section of `tradeModuleId`.

import { useWatch } from 'react-hook-form';

import { Dialog, Dropdown, FormField } from '@components/common';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { findById } from '@lib/collections';
import { PRESET_LINE_SCHEMA } from '@lib/schemas/library';
import { buildLineFields, buildOptionFields, composeLineText } from '@lib/scope/lineText';
import { formatQuantity } from '@lib/scope/quantity';

import OptionDropdowns from '../tradeModules/OptionDropdowns';
import { useTradeModules } from '../useLibrary';

/** `onSave` receives the line's fields and its trade module. */
export default function PresetLineDialog({ tradeModuleId = null, line = null, onSave, onClose }) {
  const { companyModules, builtInModules, allModules } = useTradeModules();
  const form = useSchemaForm({
    schema: PRESET_LINE_SCHEMA,
    defaultValues: {
      tradeModuleId,
      line,
      quantity: line?.quantity ? formatQuantity(line.quantity) : '',
      freeText: line?.freeText ?? '',
    },
    onSubmit({ quantity, freeText, ...choice }) {
      const fields = buildLineFields({ ...choice.line, quantity, freeText });
      onSave(fields, findById(allModules, choice.tradeModuleId));
    },
  });
  const { control, setValue, formState } = form;
  const [chosenModuleId, chosenLine] = useWatch({ control, name: ['tradeModuleId', 'line'] });
  const module = findById(allModules, chosenModuleId);

  function chooseModule(moduleId) {
    setValue('tradeModuleId', moduleId);
    setValue('line', null);
    form.clearErrors();
  }

  function chooseOption(item, option) {
    setValue('line', { ...chosenLine, ...buildOptionFields(item, option) });
    form.clearErrors();
  }

  return (
    <Dialog
      title={line ? 'Edit line' : 'New line'}
      subtitle={line && composeLineText(line)}
      icon="list-outline"
      isDirty={formState.isDirty}
      onClose={onClose}
      primaryAction={{ label: 'Done', onPress: form.submit }}
    >
      {!line && (
        <FormField
          as={Dropdown}
          control={control}
          name="tradeModuleId"
          label="Trade"
          options={[...companyModules, ...builtInModules].map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          onChange={chooseModule}
        />
      )}
      {module && (
        <OptionDropdowns key={module.id} module={module} line={chosenLine} onPick={chooseOption} />
      )}
      <FormField
        control={control}
        name="quantity"
        label="Quantity (optional)"
        kind="decimal"
        suffix={chosenLine?.unit}
      />
      <FormField control={control} name="freeText" label="Details (optional)" multiline />
    </Dialog>
  );
}
