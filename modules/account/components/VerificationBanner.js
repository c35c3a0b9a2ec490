// Tells a user whose address is unconfirmed what they are missing, and offers Resend.

import { Banner, showError, showNotice } from '@components/common';
import { useServices } from '@contexts/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';

import { useAccount, useSessionStore } from '../sessionStore';
import { sendVerificationMail } from '../verificationService';

export default function VerificationBanner({ style }) {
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
      message={`Open the link sent to ${user.email} to get invitations and offers.`}
      action={{ label: 'Resend', isBusy: resend.isBusy, onPress: resend.run }}
      style={style}
    />
  );
}
