// The recipient and message fields of a proposal's e-mail.

import { StyleSheet } from 'react-native';

import { FormField } from '@components/common';

export default function MailFields({ control, autoFocus }) {
  return (
    <>
      <FormField
        control={control}
        name="recipient"
        label="Recipient"
        kind="email"
        placeholder="name@example.com"
        autoFocus={autoFocus}
      />
      <FormField
        control={control}
        name="message"
        label="Message"
        hint="Sent with the PDF and a link. Replies come to you."
        multiline
        inputStyle={styles.message}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 176 },
});
