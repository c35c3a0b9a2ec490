// A labeled, read-only value. It renders nothing when the value is blank.

import { FieldFrame, Text } from '@components/common';

export default function DetailField({ label, value }) {
  if (!value) return null;
  return (
    <FieldFrame label={label}>
      <Text selectable>{value}</Text>
    </FieldFrame>
  );
}
