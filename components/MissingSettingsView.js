// Shown in place of the app by a build that lacks settings. The app's fonts are not loaded here.

import { ScrollView, StyleSheet, Text } from 'react-native';

import { COLORS, SPACING, TYPOGRAPHY } from '@constants/theme';

export default function MissingSettingsView({ names }) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Miterline is not set up yet
      </Text>
      <Text style={styles.body}>These settings were missing when this copy was built:</Text>
      {names.map((name) => (
        <Text key={name} selectable style={[styles.body, styles.name]}>
          {name}
        </Text>
      ))}
      <Text style={styles.body}>Add them to .env, as .env.example shows, and build again.</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.background },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  title: { color: COLORS.heading, fontSize: TYPOGRAPHY.title.fontSize, fontWeight: '600' },
  body: { color: COLORS.body, fontSize: TYPOGRAPHY.body.fontSize },
  name: { color: COLORS.danger },
});
