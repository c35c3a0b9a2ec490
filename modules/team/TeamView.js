// The Team tab: invitations to answer, the company's members, and those invited to join them.

import { useState } from 'react';

import { Button, Card, EmptyState, QueryState, Screen, Text } from '@components/common';
import { useAccount, VerificationBanner } from '@modules/account';
import { requirePro } from '@modules/plan';

import DepartureDialog from './components/DepartureDialog';
import InvitationCard from './components/InvitationCard';
import InviteDialog from './components/InviteDialog';
import InviteeRow from './components/InviteeRow';
import MemberRow from './components/MemberRow';
import { useInvitations, useMembers } from './teamHooks';

export default function TeamView() {
  const { user, company, isAdmin, isCompanyOwner } = useAccount();
  const { members, status } = useMembers();
  const invitations = useInvitations();
  const [isInviting, setIsInviting] = useState(false);
  const [departingMember, setDepartingMember] = useState(null);
  const invitedEmails = company.invitedEmails ?? [];
  const isAlone = members.length === 1 && invitedEmails.length + invitations.length === 0;

  const inviteButton = (
    <Button
      label="Invite a teammate"
      icon="person-add-outline"
      onPress={() => requirePro('team', () => setIsInviting(true))}
    />
  );

  return (
    <Screen
      title="Team"
      subtitle={company.name}
      scroll
      hasBackdrop
      footer={isAdmin && inviteButton}
    >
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
        {isAlone ? (
          <EmptyState
            icon="people-outline"
            title="It’s just you so far"
            hint="Teammates share your plan, presets and products. Subcontractors don’t need to join: assign them from a proposal."
          />
        ) : (
          <Text variant="caption">
            Teammates share the company’s plan and library. Admins also manage the team and see its
            pipeline. A proposal stays private until its owner assigns someone.
          </Text>
        )}
        {!isCompanyOwner && (
          <Button
            variant="secondary"
            icon="exit-outline"
            label="Leave team"
            onPress={() => setDepartingMember(user)}
          />
        )}
      </QueryState>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {departingMember && (
        <DepartureDialog member={departingMember} onClose={() => setDepartingMember(null)} />
      )}
    </Screen>
  );
}
