// Tells the user of a sent proposal that an edit makes the next draft.

import { StyleSheet } from 'react-native';

import { Banner } from '@components/common';
import { SPACING } from '@constants/theme';

export function describeDraftState({ isDraft, version, status }) {
  if (status !== 'ready') return 'Scope';
  if (!isDraft) return `Version ${version}`;
  return version > 1 ? `Draft ${version}` : 'Scope';
}

export default function DraftBanner({ draftState: { isDraft, latestVersion } }) {
  if (!latestVersion) return null;
  const { version, status } = latestVersion;
  const outcome = status === 'accepted' ? 'accepted' : 'sent';
  const message = isDraft
    ? `You’re editing draft ${version + 1}. Version ${version} stays exactly as it was ${outcome}.`
    : `Version ${version} was ${outcome} and can’t change. Any edit here starts draft ${version + 1}.`;
  return <Banner message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: 1,
  },
});
