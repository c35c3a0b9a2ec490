// The company's logo. `preview` and `picker` come from the files module, through the screen.

import { StyleSheet, View } from 'react-native';

import { Button, FieldFrame, Row } from '@components/common';
import { SPACING } from '@constants/theme';

import { useAccount } from '../sessionStore';

export default function LogoField({ preview, picker, onRemove }) {
  const { company, isCompanyOwner } = useAccount();
  if (!company.logo && !isCompanyOwner) return null;

  return (
    <FieldFrame label="Logo" hint={isCompanyOwner && 'Saved as soon as you choose it.'}>
      {company.logo && (
        <Row style={styles.logoRow}>
          <View accessible role="img" aria-label="Company logo" style={styles.preview}>
            {preview}
          </View>
          {isCompanyOwner && <Button variant="link" label="Remove logo" onPress={onRemove} />}
        </Row>
      )}
      {isCompanyOwner && picker}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  logoRow: { marginBottom: SPACING.xs },
  preview: { flexShrink: 1, width: 176, height: 88 },
});
