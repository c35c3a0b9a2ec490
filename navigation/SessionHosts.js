// The components that are mounted once while a user is signed in: listeners and shared dialogs.

import { FilesHost } from '@modules/files';
import { LibraryHost } from '@modules/library';
import { PushHost } from '@modules/messages';
import { PrefetchHost } from '@modules/pipeline';
import { UpsellHost } from '@modules/plan';
import { ProposalHost } from '@modules/proposal';
import { TeamHost } from '@modules/team';

export default function SessionHosts() {
  return (
    <>
      <TeamHost />
      <ProposalHost />
      <UpsellHost />
      <FilesHost />
      <LibraryHost />
      <PushHost />
      <PrefetchHost />
    </>
  );
}
