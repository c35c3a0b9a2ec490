// Edits one line. Each change is saved as it is made.

import { useState } from 'react';

import { Dialog } from '@components/common';
import { findById } from '@lib/collections';
import { OptionDropdowns, useTradeModules } from '@modules/library';

import { useBuilder } from '../BuilderContext';
import { useProductStep } from '../useProductStep';
import LineFields from './LineFields';

export default function EditLineDialog({ workingCopy, lineId }) {
  const { commands, closeDialog } = useBuilder();
  const { allModules } = useTradeModules();
  const [isDirty, setIsDirty] = useState(false);
  const line = findById(workingCopy.lines, lineId);
  const section = findById(workingCopy.sections, line.sectionId);
  const module = findById(allModules, section.tradeModuleId);
  const { openProductStep, productStep } = useProductStep(line);

  function deleteLine() {
    closeDialog();
    commands.deleteLine(lineId);
  }

  if (productStep) return <Dialog onClose={closeDialog} {...productStep} />;
  return (
    <Dialog
      title="Edit line"
      subtitle={line.text}
      icon="create-outline"
      isDirty={isDirty}
      onClose={closeDialog}
      secondaryAction={{ label: 'Delete line', variant: 'danger', onPress: deleteLine }}
      primaryAction={{ label: 'Done', disabled: isDirty, onPress: closeDialog }}
    >
      {module && Boolean(line.itemLabel) && (
        <OptionDropdowns
          module={module}
          line={line}
          onPick={(item, option) => commands.setLineOption(line, item, option)}
        />
      )}
      <LineFields
        workingCopy={workingCopy}
        line={line}
        isDirty={isDirty}
        onChooseProduct={openProductStep}
        onDirtyChange={setIsDirty}
      />
    </Dialog>
  );
}
