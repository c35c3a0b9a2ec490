// The status of a sent version, its explanation, and its price.

import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Text } from '@components/common';
import { SPACING, TONES } from '@constants/theme';
import { summarizePrice } from '@lib/document/labels';
import {
  BLOCKER_MESSAGES,
  describeVersionStatus,
  getClientAddress,
} from '@lib/sending/versionStatus';

const BADGE_SIZE = 56;

export function isReadyToShare({ channel, status, resentAt, viewedAt }) {
  return channel === 'share' && status === 'sent' && !resentAt && !viewedAt;
}

function describeAcceptedVersion({ signerName, upgradeIds }, { pricing }) {
  const titles = pricing.upgrades
    .filter(({ id }) => upgradeIds.includes(id))
    .map(({ title }) => title);
  return `${signerName} said yes.${titles.length > 0 ? `\nUpgrades: ${titles.join(', ')}` : ''}`;
}

function describeState({ version, document, findBlocker }) {
  const { status, decision, viewedAt } = version;
  const state = describeVersionStatus(version);
  const blocker = findBlocker('device');

  if (status === 'accepted')
    return {
      ...state,
      icon: 'ribbon-outline',
      message: describeAcceptedVersion(decision, document),
    };
  if (status === 'rejected') {
    return {
      ...state,
      icon: 'close',
      message: decision.reason ? `“${decision.reason}”` : 'No reason was given.',
    };
  }
  if (blocker === 'superseded' || blocker === 'expired') {
    const label = blocker === 'expired' ? 'Expired' : 'Replaced';
    return { label, tone: 'grey', icon: 'time-outline', message: BLOCKER_MESSAGES[blocker] };
  }
  if (status === 'unconfirmed')
    return { ...state, icon: 'help', message: 'Ask your client if it arrived, or resend it.' };
  if (viewedAt)
    return { ...state, icon: 'eye-outline', message: `${document.client.name} has opened it.` };
  if (isReadyToShare(version)) {
    return {
      label: 'Ready to share',
      tone: 'green',
      icon: 'checkmark',
      message: 'Share the PDF, or copy the link and text it.',
    };
  }
  return {
    ...state,
    tone: 'green',
    icon: 'checkmark',
    message: `The PDF and a private link went to ${getClientAddress(version, document)}.`,
  };
}

export default function StatusCard({ context }) {
  const { version, document } = context;
  const { label, tone, icon, message } = describeState(context);
  const total = summarizePrice(document, version.decision?.upgradeIds)?.total;
  return (
    <Card>
      <View role="status" style={styles.centered}>
        <View style={[styles.badge, { backgroundColor: TONES[tone].fill }]}>
          <Icon name={icon} size={28} style={{ color: TONES[tone].text }} />
        </View>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {label}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      <Divider />
      <View>
        <Text variant="caption" align="center">
          {document.title}
        </Text>
        {total && (
          <Text variant="title" align="center" isTabular>
            {total.value}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: BADGE_SIZE / 2,
  },
});
