// Adds lines to a group without closing: by search, through the dropdowns, or as custom text.

import { useState } from 'react';

import { Dialog } from '@components/common';
import { findById } from '@lib/collections';

import { useBuilder } from '../BuilderContext';
import { useLineEntry } from '../useLineEntry';
import { useProductStep } from '../useProductStep';
import LineEntryPanel from './LineEntryPanel';
import LineFields from './LineFields';

export default function AddLineDialog({ workingCopy, groupId, section, lineHistory }) {
  const { closeDialog } = useBuilder();
  const entry = useLineEntry({ groups: workingCopy.groups, groupId, section, lineHistory });
  const [isDirty, setIsDirty] = useState(false);
  const addedLine = findById(workingCopy.lines, entry.openLineId);
  const { openProductStep, productStep } = useProductStep(addedLine);
  const doneAction = { label: 'Done', disabled: isDirty, onPress: closeDialog };

  if (productStep) return <Dialog onClose={closeDialog} {...productStep} />;
  if (addedLine) {
    return (
      <Dialog
        title="Line added"
        subtitle={addedLine.text}
        icon="checkmark-circle-outline"
        isDirty={isDirty}
        onClose={closeDialog}
        secondaryAction={{
          label: 'Add another',
          icon: 'add',
          disabled: isDirty,
          onPress: () => entry.setOpenLineId(null),
        }}
        primaryAction={doneAction}
      >
        <LineFields
          workingCopy={workingCopy}
          line={addedLine}
          isDirty={isDirty}
          onChooseProduct={openProductStep}
          onDirtyChange={setIsDirty}
        />
      </Dialog>
    );
  }

  // Until a line is added there is no footer, which leaves more rows above the keyboard.
  const catalogAction = entry.hasAddedLine ? doneAction : null;
  const customAction = { label: 'Add custom line', onPress: entry.customForm.submit };
  return (
    <Dialog
      title="Add lines"
      icon="add-circle-outline"
      scroll={false}
      isDirty={entry.customForm.formState.isDirty}
      errorMessage={entry.customForm.errorMessage}
      onClose={closeDialog}
      primaryAction={entry.mode === 'custom' ? customAction : catalogAction}
    >
      <LineEntryPanel workingCopy={workingCopy} entry={entry} history={lineHistory.history} />
    </Dialog>
  );
}
