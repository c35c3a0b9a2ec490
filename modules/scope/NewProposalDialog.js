// Starts a proposal for an opportunity, from one or more presets or blank.

import { useState } from 'react';

import { Dialog } from '@components/common';
import { createProposal, getDefaultPresets } from '@modules/proposal';

import PresetList from './components/PresetList';

/** `onCreated` receives the id of the new proposal. */
export default function NewProposalDialog({ opportunity, onCreated, onClose }) {
  const [selectedPresets, setSelectedPresets] = useState(() =>
    getDefaultPresets(opportunity.projectTypes),
  );
  const selectedIds = selectedPresets.map(({ id }) => id);

  function togglePreset(preset) {
    const otherPresets = selectedPresets.filter(({ id }) => id !== preset.id);
    setSelectedPresets(selectedIds.includes(preset.id) ? otherPresets : [...otherPresets, preset]);
  }

  function startProposal(options) {
    const proposalId = createProposal({ opportunity, ...options });
    if (proposalId) onCreated(proposalId);
  }

  return (
    <Dialog
      title="New proposal"
      subtitle={selectedPresets.map(({ name }) => name).join(', ') || 'Choose one or more presets'}
      icon="document-text-outline"
      scroll={false}
      onClose={onClose}
      secondaryAction={{ label: 'Start blank', onPress: () => startProposal({ presets: [] }) }}
      primaryAction={{
        label: 'Create proposal',
        disabled: selectedPresets.length === 0,
        onPress: () => startProposal({ presets: selectedPresets, projectTypes: [] }),
      }}
    >
      <PresetList
        projectTypes={opportunity.projectTypes}
        selectedIds={selectedIds}
        onPress={togglePreset}
      />
    </Dialog>
  );
}
