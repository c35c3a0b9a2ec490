// The addresses to assign, with teammates and recent assignees as suggestions.

import { StyleSheet, View } from 'react-native';

import { Chip, Row, TextField } from '@components/common';
import { SPACING } from '@constants/theme';
import { useAccount } from '@modules/account';

import { useMembers } from '../teamHooks';

const MAX_SUGGESTION_COUNT = 4;
const SEPARATOR_PATTERN = /[\s,;]/;

function useContacts(recentEmails) {
  const { userId } = useAccount();
  const teammates = useMembers().members.filter(({ id }) => id !== userId);
  const labelsByEmail = new Map([
    ...recentEmails.map((email) => [email, email]),
    ...teammates.map(({ email, name }) => [email, name]),
  ]);
  return [...labelsByEmail].map(([email, label]) => ({ email, label }));
}

/** Returns the contacts that complete the last word of `text`, or else all that it lacks. */
function listSuggestions(contacts, text) {
  const words = text.toLowerCase().split(SEPARATOR_PATTERN);
  const lastWord = words.at(-1);
  const unusedContacts = contacts.filter(({ email }) => !words.includes(email));
  const matchingContacts = unusedContacts.filter(({ email, label }) =>
    [email, label.toLowerCase()].some((candidate) => candidate.startsWith(lastWord)),
  );
  const hasMatches = matchingContacts.length > 0;
  const prefix = hasMatches ? text.slice(0, text.length - lastWord.length) : `${text}, `;
  return (hasMatches ? matchingContacts : unusedContacts)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ email, label }) => ({ email, label, completedText: `${prefix}${email}, ` }));
}

export default function AssigneeField({ recentEmails, value, onChange, ...fieldProps }) {
  const suggestions = listSuggestions(useContacts(recentEmails), value);
  return (
    <View style={styles.container}>
      <TextField kind="email" value={value} onChange={onChange} {...fieldProps} />
      {suggestions.length > 0 && (
        <Row wrap role="group" aria-label="Suggested people">
          {suggestions.map(({ email, label, completedText }) => (
            <Chip key={email} icon="add" label={label} onPress={() => onChange(completedText)} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
