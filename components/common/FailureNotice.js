// The reason why queued work was refused, with Retry and Discard. `children` are further buttons.

import { StyleSheet, View } from 'react-native';

import { SPACING } from '@constants/theme';

import Button from './Button';
import Row from './Row';
import Text from './Text';

export default function FailureNotice({ message, onRetry, onDiscard, children }) {
  return (
    <View style={styles.notice}>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
      <Row wrap>
        {children}
        <Button variant="secondary" isCompact label="Retry" onPress={onRetry} />
        <Button variant="link" label="Discard" onPress={onDiscard} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm },
});
