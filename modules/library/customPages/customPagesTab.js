// The Custom pages tab.

import { useWatch } from 'react-hook-form';

import { Card, ChipGroup, FormField } from '@components/common';
import { getNameStem } from '@lib/files';
import { PAGE_KIND_LABELS, summarizeBody } from '@lib/library/labels';
import { toOptions } from '@lib/options';
import { CUSTOM_PAGE_SCHEMA } from '@lib/schemas/library';

import BodyField from '../components/BodyField';
import DetailField from '../components/DetailField';
import { defineTab } from '../defineTab';
import { createPage, deletePage, updatePage } from './customPageService';
import PageFileField from './PageFileField';
import PageFileSummary from './PageFileSummary';

const KIND_OPTIONS = toOptions(PAGE_KIND_LABELS);

const KIND_HINTS = {
  upload: 'A finished page, such as testimonials or past projects.',
  cover: 'Your first cover replaces the standard one. Switch others on in Pricing & layout.',
  intro: 'Your first intro replaces the standard one. Switch others on in Pricing & layout.',
};

const FILE_FIELD_PROPS = {
  upload: {
    label: 'PDF or image',
    accept: ['image', 'pdf'],
    hint: 'Every page of a PDF is added.',
  },
  cover: {
    label: 'Photo (optional)',
    accept: ['image'],
    hint: 'Used when a job has no cover photo.',
  },
};

function PageFields({ form: { control, getValues, setValue, clearErrors }, item }) {
  const kind = useWatch({ control, name: 'kind' });

  function changeKind(nextKind) {
    if (nextKind === kind) return;
    setValue('kind', nextKind);
    // Each kind accepts other files.
    setValue('file', null);
    clearErrors();
  }

  function fillBlankTitle(file) {
    if (getValues('title').trim()) return;
    setValue('title', getNameStem(file.name), { shouldValidate: true });
  }

  return (
    <Card>
      {item ? (
        <DetailField label="Kind" value={PAGE_KIND_LABELS[kind]} />
      ) : (
        <ChipGroup
          label="Kind"
          hint={KIND_HINTS[kind]}
          options={KIND_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
      )}
      <FormField control={control} name="title" label="Title" />
      {kind === 'intro' && <BodyField control={control} />}
      {kind === 'cover' && <BodyField control={control} label="Tagline (optional)" isShort />}
      {kind !== 'intro' && (
        <FormField
          key={kind}
          as={PageFileField}
          control={control}
          name="file"
          onPick={fillBlankTitle}
          {...FILE_FIELD_PROPS[kind]}
        />
      )}
    </Card>
  );
}

function PageDetails({ item }) {
  return (
    <Card>
      <DetailField label="Kind" value={PAGE_KIND_LABELS[item.kind]} />
      <DetailField label="Text" value={item.body} />
      {item.file && <PageFileSummary file={item.file} />}
    </Card>
  );
}

function describePage({ kind, body, file }) {
  const content = kind === 'upload' ? file?.name : summarizeBody(body ?? '');
  return [PAGE_KIND_LABELS[kind], content].filter(Boolean).join(' · ');
}

export const CUSTOM_PAGES_TAB = defineTab({
  collection: 'customPages',
  label: 'Custom pages',
  noun: 'page',
  icon: 'documents-outline',
  purpose:
    'Add your own cover, an intro letter, or finished pages such as testimonials and past projects.',
  schema: CUSTOM_PAGE_SCHEMA,
  blankValues: { kind: 'upload', title: '', body: '', file: null },
  describeItem: describePage,
  isCopyable: false,
  createItem: createPage,
  updateItem: updatePage,
  deleteItem: deletePage,
  Fields: PageFields,
  Details: PageDetails,
});
