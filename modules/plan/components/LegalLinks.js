// Links to the publisher's terms and privacy policy, which the app stores require beside a purchase.

import { openURL } from 'expo-linking';

import { Button, Row, showError } from '@components/common';
import { useServices } from '@contexts/ServicesContext';

export default function LegalLinks() {
  const { termsUrl, privacyPolicyUrl } = useServices();
  const links = [
    { label: 'Terms of use', url: termsUrl },
    { label: 'Privacy policy', url: privacyPolicyUrl },
  ].filter(({ url }) => url);
  if (links.length === 0) return null;

  return (
    <Row wrap justify="center">
      {links.map(({ label, url }) => (
        <Button
          key={label}
          role="link"
          variant="link"
          label={label}
          onPress={() => openURL(url).catch(() => showError(`${url} can’t be opened.`))}
        />
      ))}
    </Row>
  );
}
