// The Team tab: invitations to answer, the company's members, and those invited to join them.

import { useState } from 'react';

import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Screen,
  ScrollPane,
  TwoPane,
} from '@components/common';
import { useIsWide } from '@hooks/useIsWide';
import { useAccount, VerificationBanner } from '@modules/account';
import { requirePro } from '@modules/plan';

import DepartureDialog from './components/DepartureDialog';
import InvitationCard from './components/InvitationCard';
import InviteDialog from './components/InviteDialog';
import InviteeRow from './components/InviteeRow';
import MemberRow from './components/MemberRow';
import TeamRolesCard from './components/TeamRolesCard';
import { useInvitations, useMembers } from './teamHooks';

export default function TeamView() {
  const { user, company, isAdmin, isCompanyOwner } = useAccount();
  const isWide = useIsWide();
  const { members, status } = useMembers();
  const invitations = useInvitations();
  const [isInviting, setIsInviting] = useState(false);
  const [departingMember, setDepartingMember] = useState(null);
  const invitedEmails = company.invitedEmails ?? [];
  const isSoleMember = members.length === 1 && invitedEmails.length + invitations.length === 0;

  const inviteButton = isAdmin && (
    <Button
      label="Invite a teammate"
      icon="person-add-outline"
      isCompact={isWide}
      onPress={() => requirePro('team', () => setIsInviting(true))}
    />
  );

  const memberPane = (
    <ScrollPane>
      <VerificationBanner />
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <QueryState status={status} subject="team">
        <Card title="Members" icon="people-outline" isList>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} onRemove={setDepartingMember} />
          ))}
          {invitedEmails.map((email) => (
            <InviteeRow key={email} email={email} />
          ))}
        </Card>
        {isSoleMember && (
          <EmptyState
            icon="people-outline"
            title="It’s just you so far"
            hint="Invite your salespeople and estimators."
          />
        )}
        {!isWide && <TeamRolesCard />}
        {!isCompanyOwner && (
          <Button
            variant="secondary"
            icon="exit-outline"
            label="Leave team"
            onPress={() => setDepartingMember(user)}
          />
        )}
      </QueryState>
    </ScrollPane>
  );
  const rolePane = (
    <ScrollPane>
      <TeamRolesCard />
    </ScrollPane>
  );

  return (
    <Screen
      title="Team"
      subtitle={company.name}
      hasBackdrop
      actions={isWide && inviteButton}
      footer={!isWide && inviteButton}
    >
      <TwoPane primary={memberPane} secondary={rolePane} />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {departingMember && (
        <DepartureDialog member={departingMember} onClose={() => setDepartingMember(null)} />
      )}
    </Screen>
  );
}
