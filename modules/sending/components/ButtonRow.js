// A secondary and a primary button side by side. Either action may be falsy.

import { StyleSheet } from 'react-native';

import { Button, Row } from '@components/common';

export default function ButtonRow({ secondaryAction, primaryAction }) {
  return (
    <Row align="stretch">
      {secondaryAction && (
        <Button variant="secondary" style={styles.secondary} {...secondaryAction} />
      )}
      {primaryAction && <Button style={styles.primary} {...primaryAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
