// The state of the add-line dialog: where the next line goes, and how it is being chosen.

import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSchemaForm } from '@hooks/useSchemaForm';
import { findById } from '@lib/collections';
import { CUSTOM_LINE_SCHEMA } from '@lib/schemas/scope';
import { buildOptionFields } from '@lib/scope/lineText';
import { useTradeModules } from '@modules/library';

import { useBuilder } from './BuilderContext';

const DEFAULT_CUSTOM_MODULE_ID = 'general-conditions';

/** Lists the trades by name. A `section` whose module is gone or off still takes custom lines. */
function useModuleChoices(section) {
  const { builtInModules, companyModules } = useTradeModules();
  return useMemo(() => {
    const modules = [...companyModules, ...builtInModules];
    if (section && !findById(modules, section.tradeModuleId)) {
      modules.push({ id: section.tradeModuleId, name: section.name, items: [] });
    }
    return modules.sort((left, right) => left.name.localeCompare(right.name));
  }, [builtInModules, companyModules, section]);
}

function getInitialMode(modules, section) {
  if (!section) return 'search';
  return findById(modules, section.tradeModuleId).items.length > 0 ? 'browse' : 'custom';
}

/** `section`, if given, is the one whose trade is chosen at the start. */
export function useLineEntry({ groups, groupId: initialGroupId, section, lineHistory }) {
  const { commands } = useBuilder();
  const modules = useModuleChoices(section);
  const [mode, setMode] = useState(() => getInitialMode(modules, section));
  const [groupId, setGroupId] = useState(initialGroupId);
  const [moduleId, setModuleId] = useState(section?.tradeModuleId);
  const [openLineId, setOpenLineId] = useState(null);
  const [hasAddedLine, setHasAddedLine] = useState(false);

  const group = findById(groups, groupId) ?? findById(groups, initialGroupId);
  const defaultModule = findById(modules, DEFAULT_CUSTOM_MODULE_ID) ?? modules[0];
  const module = findById(modules, moduleId) ?? (mode === 'custom' ? defaultModule : null);

  function addLine(targetModule, fields) {
    Keyboard.dismiss();
    setHasAddedLine(true);
    return commands.addLine({ groupId: group.id, module: targetModule, fields });
  }

  function addCatalogLine(catalogRow) {
    const lineId = addLine(
      catalogRow.module,
      buildOptionFields(catalogRow.item, catalogRow.option),
    );
    if (lineId) lineHistory.recordLine(catalogRow);
    return lineId;
  }

  const customForm = useSchemaForm({
    schema: CUSTOM_LINE_SCHEMA,
    defaultValues: { freeText: '' },
    onSubmit(fields) {
      const lineId = addLine(module, fields);
      if (lineId) customForm.reset();
      setOpenLineId(lineId);
    },
  });

  function startCustomLine(freeText) {
    customForm.setValue('freeText', freeText, { shouldDirty: true });
    setMode('custom');
  }

  return {
    mode,
    setMode,
    group,
    setGroupId,
    modules,
    module,
    setModuleId,
    openLineId,
    setOpenLineId,
    hasAddedLine,
    addCatalogLine,
    customForm,
    startCustomLine,
  };
}
