// The Keyword rules tab.

import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, ChipGroup, FormField } from '@components/common';
import { SPACING } from '@constants/theme';
import { RULE_KIND_LABELS } from '@lib/library/labels';
import { toOptions } from '@lib/options';
import { KEYWORD_RULE_SCHEMA } from '@lib/schemas/library';

import DetailField from '../components/DetailField';
import { defineTab } from '../defineTab';
import { useKeywordRules } from '../useLibrary';
import RuleTester from './RuleTester';

const KIND_OPTIONS = toOptions(RULE_KIND_LABELS);

function RuleFields({ form: { control } }) {
  const rule = useWatch({ control });
  return (
    <>
      <Card>
        <FormField
          control={control}
          name="keyword"
          label="Keyword"
          kind="verbatim"
          hint="A whole word or phrase. Separate spellings with commas: tile, tiles, tiled."
        />
        <FormField
          as={ChipGroup}
          control={control}
          name="kind"
          label="Adds"
          options={KIND_OPTIONS}
        />
        <FormField control={control} name="text" label="Text" multiline />
      </Card>
      <Card>
        <RuleTester rules={[{ ...rule, id: 'draft' }]} />
      </Card>
    </>
  );
}

function RuleDetails({ item }) {
  return (
    <>
      <Card>
        <DetailField label="Keyword" value={item.keyword} />
        <DetailField label={RULE_KIND_LABELS[item.kind]} value={item.text} />
      </Card>
      <Card>
        <RuleTester rules={[item]} />
      </Card>
    </>
  );
}

function AllRulesTester({ query }) {
  const rules = useKeywordRules();
  return query ? null : <RuleTester rules={rules} style={styles.listTester} />;
}

export const KEYWORD_RULES_TAB = defineTab({
  collection: 'keywordRules',
  label: 'Keyword rules',
  noun: 'rule',
  icon: 'flash-outline',
  purpose: 'When a keyword appears in a scope, its note or exclusion is added for you.',
  schema: KEYWORD_RULE_SCHEMA,
  blankValues: { keyword: '', kind: 'exclusion', text: '' },
  describeItem: ({ kind, text }) => `${RULE_KIND_LABELS[kind]}: ${text}`,
  Fields: RuleFields,
  Details: RuleDetails,
  ListHeader: AllRulesTester,
});

const styles = StyleSheet.create({
  listTester: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
