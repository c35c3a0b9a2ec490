// The centered column on a blueprint that the signed-out screens share.

import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  Banner,
  BlueprintBackdrop,
  BrandMark,
  Card,
  Row,
  ScrollPane,
  SubmitContext,
  Text,
} from '@components/common';
import { COLORS, SPACING } from '@constants/theme';

const COLUMN_WIDTH = 420;
// Keeps the button below the last field above the keyboard too.
const KEYBOARD_CLEARANCE = 120;

export default function AuthLayout({ title, hint, errorMessage, onSubmit, footer, children }) {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <BlueprintBackdrop />
      <ScrollPane bottomOffset={KEYBOARD_CLEARANCE} contentContainerStyle={styles.column}>
        <Row justify="center" gap="md" style={styles.brand}>
          <BrandMark size={44} />
          <Text variant="display">Miterline</Text>
        </Row>
        <Card>
          <View style={styles.form}>
            <View style={styles.heading}>
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              <Text color="secondary">{hint}</Text>
            </View>
            <Banner tone="danger" message={errorMessage} />
            <SubmitContext value={onSubmit}>{children}</SubmitContext>
          </View>
        </Card>
        <Row justify="center" gap="xs" wrap>
          {footer}
        </Row>
      </ScrollPane>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  column: { maxWidth: COLUMN_WIDTH + 2 * SPACING.lg, justifyContent: 'center' },
  brand: { marginVertical: SPACING.sm },
  form: { gap: SPACING.lg, padding: SPACING.xs },
  heading: { gap: SPACING.xs },
});
