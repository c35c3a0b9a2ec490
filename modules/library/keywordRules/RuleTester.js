// A box in which to try a sentence, with the notes and exclusions that `rules` would add to it.

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Text, TextField } from '@components/common';
import { SPACING } from '@constants/theme';
import { RULE_KIND_LABELS } from '@lib/library/labels';
import { createKeywordMatcher } from '@lib/scope/keywords';

function RuleMatches({ rules, sentence }) {
  const matcher = useMemo(() => createKeywordMatcher(rules.map(({ keyword }) => keyword)), [rules]);
  const matches = matcher.findMatches(sentence);
  if (matches.length === 0) {
    return (
      <Text role="status" variant="caption">
        Nothing is added for this sentence.
      </Text>
    );
  }
  return matches.flatMap(({ keyword, matchedWord }) =>
    rules
      .filter((rule) => rule.keyword === keyword)
      .map(({ id, kind, text }) => (
        <Banner
          key={id}
          tone={kind === 'exclusion' ? 'warning' : 'info'}
          title={`${RULE_KIND_LABELS[kind]} for “${matchedWord}”`}
          message={text}
        />
      )),
  );
}

export default function RuleTester({ rules, style }) {
  const [sentence, setSentence] = useState('');
  return (
    <View style={[styles.tester, style]}>
      <TextField
        label="Try a sentence"
        placeholder="Install tile backsplash"
        value={sentence}
        onChange={setSentence}
        onSubmitEditing={undefined}
      />
      {sentence.trim() !== '' && <RuleMatches rules={rules} sentence={sentence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tester: { gap: SPACING.sm },
});
