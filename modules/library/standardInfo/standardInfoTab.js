// The Standard info tab.

import { Card, FormField, ListRow, MoveControls, SwitchRow, Toggle } from '@components/common';
import { summarizeBody } from '@lib/library/labels';
import { STANDARD_INFO_SCHEMA } from '@lib/schemas/library';

import BodyField from '../components/BodyField';
import DetailField from '../components/DetailField';
import { defineTab } from '../defineTab';
import { useAllItems } from '../useLibrary';
import { createInfo, moveInfo, setInfoEnabled } from './standardInfoService';

function PrintOrderCard({ item }) {
  const ownItems = useAllItems('standardInfo').items.filter(({ origin }) => origin === 'own');
  const index = ownItems.findIndex(({ id }) => id === item.id);
  if (index === -1 || ownItems.length === 1) return null;
  return (
    <Card isList>
      <ListRow
        title="Print order"
        subtitle={`${index + 1} of ${ownItems.length}`}
        actions={
          <MoveControls
            name={item.title}
            index={index}
            count={ownItems.length}
            onMove={(offset) => moveInfo(item.id, index + offset)}
          />
        }
      />
    </Card>
  );
}

function InfoFields({ form: { control }, item }) {
  return (
    <>
      <Card>
        <FormField control={control} name="title" label="Title" />
        <BodyField control={control} />
        <FormField
          as={SwitchRow}
          control={control}
          name="enabled"
          label="Include in every proposal"
        />
      </Card>
      {item && <PrintOrderCard item={item} />}
    </>
  );
}

function InfoDetails({ item }) {
  return (
    <Card>
      <DetailField label="Text" value={item.body} />
    </Card>
  );
}

function InfoToggle({ item }) {
  if (item.origin === 'team') return null;
  return (
    <Toggle
      label={`Include ${item.title}`}
      value={item.enabled}
      onChange={(enabled) => setInfoEnabled(item, enabled)}
    />
  );
}

export const STANDARD_INFO_TAB = defineTab({
  collection: 'standardInfo',
  label: 'Standard info',
  noun: 'standard info',
  icon: 'information-circle-outline',
  purpose: 'Write it once. Whatever is switched on prints in every proposal.',
  schema: STANDARD_INFO_SCHEMA,
  blankValues: { title: '', body: '', enabled: true },
  describeItem: ({ body }) => summarizeBody(body),
  listSearchTerms: ({ body }) => [body],
  createItem: createInfo,
  Fields: InfoFields,
  Details: InfoDetails,
  RowActions: InfoToggle,
});
