// The client and the job, with the phone number and e-mail address ready to tap.

import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Row, showError, Text } from '@components/common';
import { SPACING } from '@constants/theme';
import { buildMailUrl, buildPhoneUrl } from '@lib/pipeline/contactUrls';
import { formatProjectTypes } from '@lib/projectTypes';

function ContactRow({ icon, verb, value, url }) {
  const openContact = () =>
    openURL(url).catch(() => showError(`No app on this device can open ${value}.`));
  return (
    <ListRow
      role="link"
      aria-label={`${verb} ${value}`}
      icon={icon}
      color="accent"
      title={value}
      hasChevron={false}
      onPress={openContact}
    />
  );
}

/** `contact` is { clientEmail, clientPhone, notes }, or null where the user cannot read it. */
export default function ClientCard({ opportunity, contact, actions }) {
  const { clientName, address, projectTypes } = opportunity;
  const { clientEmail, clientPhone, notes } = contact ?? {};

  return (
    <Card isList>
      <Row align="flex-start" style={styles.heading}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="title">
            {clientName}
          </Text>
          {projectTypes.length > 0 && <Text>{formatProjectTypes(projectTypes)}</Text>}
          {Boolean(address) && (
            <Text selectable color="secondary">
              {address}
            </Text>
          )}
        </View>
        {actions}
      </Row>
      {Boolean(clientPhone) && (
        <ContactRow
          icon="call-outline"
          verb="Call"
          value={clientPhone}
          url={buildPhoneUrl(clientPhone)}
        />
      )}
      {Boolean(clientEmail) && (
        <ContactRow
          icon="mail-outline"
          verb="E-mail"
          value={clientEmail}
          url={buildMailUrl(clientEmail)}
        />
      )}
      {Boolean(notes) && (
        <View style={styles.notes}>
          <Text variant="label">Notes</Text>
          <Text selectable>{notes}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.sm },
  titles: { flex: 1, gap: 2, padding: SPACING.sm },
  notes: { gap: SPACING.xs, padding: SPACING.lg },
});
