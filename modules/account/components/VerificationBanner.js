// Tells a user whose address is unconfirmed what they are missing, and offers Resend.

import { Banner, showError, showNotice, Text } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';

import { useAccount, useSessionStore } from '../sessionStore';
import { sendVerificationMail } from '../verificationService';

export default function VerificationBanner() {
  const { appUrl } = useServices();
  const { user } = useAccount();
  const isEmailConfirmed = useSessionStore((state) => state.isEmailConfirmed);

  async function resendMail() {
    await sendVerificationMail(appUrl);
    showNotice('Confirmation e-mail sent.');
  }
  const resend = useAsyncAction(resendMail, { onError: showError });

  if (isEmailConfirmed) return null;
  return (
    <Banner
      tone="warning"
      icon="mail-unread-outline"
      title="Confirm your e-mail"
      message="Invitations and offers wait until you do."
      action={{ label: 'Resend', isBusy: resend.isBusy, onPress: resend.run }}
    >
      <Text variant="caption" color="warning" numberOfLines={1}>
        {user.email}
      </Text>
    </Banner>
  );
}
