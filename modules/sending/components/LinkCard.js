// The homeowner's private link: copy it, preview it, withdraw it or restore it.

import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { Card, ListRow, showError, showNotice, showUndo } from '@components/common';
import { useAsyncAction } from '@hooks/useAsyncAction';

import { updateVersion } from '../versionService';

export default function LinkCard({ context: { target, version, findBlocker } }) {
  const { run, isBusy } = useAsyncAction((action) => action(), { onError: showError });
  const getRowProps = (action) => ({
    onPress: () => run(action),
    disabled: isBusy,
    hasChevron: false,
  });

  async function copyLink() {
    if (await setStringAsync(version.linkUrl)) showNotice('Link copied.');
    else showError('The link couldn’t be copied.');
  }

  const openPreview = () => Linking.openURL(`${version.linkUrl}?preview`);
  const restoreLink = () => updateVersion(target, 'restoreLink');

  async function withdrawLink() {
    await updateVersion(target, 'withdrawLink');
    showUndo('The link no longer opens the proposal.', () => run(restoreLink));
  }

  if (version.linkWithdrawnAt) {
    return (
      <Card title="Private link" isList>
        <ListRow
          icon="link-outline"
          title="Restore link"
          subtitle="It is withdrawn. Resending makes a new one."
          {...getRowProps(restoreLink)}
        />
      </Card>
    );
  }
  return (
    <Card title="Private link" isList>
      <ListRow
        icon="copy-outline"
        title="Copy link"
        subtitle={`Anyone who has it can ${findBlocker('link') ? 'view it' : 'view and answer'}.`}
        {...getRowProps(copyLink)}
      />
      <ListRow
        icon="open-outline"
        title="See what your client sees"
        {...getRowProps(openPreview)}
      />
      <ListRow
        icon="unlink-outline"
        color="danger"
        title="Withdraw link"
        {...getRowProps(withdrawLink)}
      />
    </Card>
  );
}
