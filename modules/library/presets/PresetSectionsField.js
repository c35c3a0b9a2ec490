// A form control for the sections and lines of a preset.

import { useState } from 'react';

import { Button, FieldFrame } from '@components/common';
import { appendLine, removeLine, replaceLine } from '@lib/library/presetSections';

import { useUndoableChange } from '../useUndoableChange';
import PresetLineDialog from './PresetLineDialog';
import PresetSectionList from './PresetSectionList';

const NEW_LINE_TARGET = {};

export default function PresetSectionsField({ label, value: sections, error, onChange }) {
  const [expandedId, setExpandedId] = useState(null);
  // NEW_LINE_TARGET or { tradeModuleId, lineIndex, line }, while the dialog is open.
  const [target, setTarget] = useState(null);
  const { applyChange, applyRemoval } = useUndoableChange(sections, onChange);

  function saveLine(line, module) {
    if (target === NEW_LINE_TARGET) {
      applyChange(appendLine(sections, module, line));
      setExpandedId(module.id);
    } else {
      applyChange(replaceLine(sections, target, line));
    }
    setTarget(null);
  }

  return (
    <FieldFrame label={label} error={error}>
      <PresetSectionList
        sections={sections}
        expandedId={expandedId}
        onExpand={setExpandedId}
        onEditLine={setTarget}
        onRemoveLine={(position) => applyRemoval(removeLine(sections, position), 'Line removed.')}
      >
        <Button
          label="Add line"
          icon="add"
          variant="link"
          onPress={() => setTarget(NEW_LINE_TARGET)}
        />
      </PresetSectionList>
      {target && (
        <PresetLineDialog
          tradeModuleId={target.tradeModuleId}
          line={target.line}
          onSave={saveLine}
          onClose={() => setTarget(null)}
        />
      )}
    </FieldFrame>
  );
}
