// The Presets tab.

import { useState } from 'react';

import { Card, Dropdown, FieldFrame, FormField } from '@components/common';
import { formatCount } from '@lib/counts';
import { countLines, resolveSections } from '@lib/library/presetSections';
import { toOptions } from '@lib/options';
import { PROJECT_TYPE_LABELS } from '@lib/projectTypes';
import { PRESET_SCHEMA } from '@lib/schemas/library';

import DetailField from '../components/DetailField';
import { defineTab } from '../defineTab';
import { getTradeModules } from '../libraryService';
import { useTradeModules } from '../useLibrary';
import PresetSectionList from './PresetSectionList';
import PresetSectionsField from './PresetSectionsField';

const PROJECT_TYPE_OPTIONS = toOptions(PROJECT_TYPE_LABELS);

function PresetFields({ form: { control } }) {
  return (
    <>
      <Card>
        <FormField control={control} name="name" label="Name" />
        <FormField
          as={Dropdown}
          control={control}
          name="projectType"
          label="Project type"
          options={PROJECT_TYPE_OPTIONS}
        />
        <FormField
          control={control}
          name="groupName"
          label="Heading (optional)"
          hint="What the client sees above this work. The name is used if it’s blank."
        />
        <FormField control={control} name="description" label="Description (optional)" multiline />
      </Card>
      <FormField as={PresetSectionsField} control={control} name="sections" label="Scope" />
    </>
  );
}

function PresetDetails({ item }) {
  const { allModules } = useTradeModules();
  const [expandedId, setExpandedId] = useState(null);
  return (
    <>
      <Card>
        <DetailField label="Project type" value={PROJECT_TYPE_LABELS[item.projectType]} />
        <DetailField label="Description" value={item.description} />
      </Card>
      <FieldFrame label="Scope">
        <PresetSectionList
          sections={resolveSections(item.sections, allModules)}
          expandedId={expandedId}
          onExpand={setExpandedId}
        />
      </FieldFrame>
    </>
  );
}

function toFormValues({ name, groupName = '', description = '', projectType, sections }) {
  const { allModules } = getTradeModules();
  return {
    name,
    groupName,
    description,
    projectType,
    sections: resolveSections(sections, allModules),
  };
}

function describePreset({ projectType, sections }) {
  return [
    PROJECT_TYPE_LABELS[projectType],
    formatCount(sections.length, 'trade'),
    formatCount(countLines(sections), 'line'),
  ].join(' · ');
}

export const PRESETS_TAB = defineTab({
  collection: 'presets',
  label: 'Presets',
  noun: 'preset',
  icon: 'layers-outline',
  purpose: 'A preset fills a new proposal with the usual scope for a kind of project.',
  schema: PRESET_SCHEMA,
  blankValues: { name: '', groupName: '', description: '', projectType: null, sections: [] },
  toFormValues,
  describeItem: describePreset,
  listSearchTerms: ({ description }) => [description],
  Fields: PresetFields,
  Details: PresetDetails,
});
