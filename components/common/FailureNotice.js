// The reason why queued work was refused, with Retry and Discard. `children` are further buttons.

import Button from './Button';
import Row from './Row';
import Text from './Text';

export default function FailureNotice({ message, onRetry, onDiscard, children }) {
  return (
    <>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
      <Row wrap>
        {children}
        <Button variant="secondary" isCompact label="Retry" onPress={onRetry} />
        <Button variant="link" label="Discard" onPress={onDiscard} />
      </Row>
    </>
  );
}
