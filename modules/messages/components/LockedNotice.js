// Replaces the composer while the proposal's owner is on the free plan.

import { Banner } from '@components/common';
import { requirePro } from '@modules/plan';

import ComposerBar from './ComposerBar';

// There is no action to resume, because the composer appears as soon as the plan changes.
const UPGRADE_ACTION = { label: 'Upgrade', onPress: () => requirePro('messages', () => {}) };

export default function LockedNotice({ isOwner }) {
  return (
    <ComposerBar>
      {isOwner ? (
        <Banner
          icon="lock-closed-outline"
          title="Messages are part of Pro"
          message="Earlier messages stay readable."
          action={UPGRADE_ACTION}
        />
      ) : (
        <Banner
          icon="lock-closed-outline"
          title="Messages are paused"
          message="The owner of this proposal is no longer on Pro. Earlier messages stay readable."
        />
      )}
    </ComposerBar>
  );
}
