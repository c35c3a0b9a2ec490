// The form that creates an opportunity, and then starts its proposal or offers it to a contractor.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { OPPORTUNITY_SCHEMA } from '@lib/schemas/opportunity';
import { useAccount } from '@modules/account';
import { createProposal, getDefaultPresets } from '@modules/proposal';
import { offerOpportunity } from '@modules/team';

import OpportunityFields from './components/OpportunityFields';
import RecipientField from './components/RecipientField';
import { createOpportunity } from './opportunityService';

const NO_RECIPIENT_MESSAGE = 'Enter the e-mail address of the contractor who gets this offer.';
const REFERRER_ROLE_TAGS = ['lead_provider', 'manager'];
const BLANK_VALUES = {
  clientName: '',
  clientEmail: '',
  clientPhone: '',
  address: '',
  projectTypes: [],
  notes: '',
  recipientEmail: '',
};

export default function NewOpportunityView({ isOffer }) {
  const navigation = useNavigation();
  const { user } = useAccount();
  // The screen stays pressable while it animates away, and a second tap must not save a second copy.
  const [isSaved, setIsSaved] = useState(false);
  const form = useSchemaForm({
    schema: OPPORTUNITY_SCHEMA,
    defaultValues: BLANK_VALUES,
    onSubmit: submitOpportunity,
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);
  const hasRecipient = useWatch({ control: form.control, name: 'recipientEmail' }).trim() !== '';

  function saveOpportunity(values, routeName = ROUTES.OPPORTUNITY) {
    const opportunity = createOpportunity(values);
    setIsSaved(true);
    leaveGuard.allowLeave();
    navigation.replace(routeName, { opportunityId: opportunity.id });
    return opportunity;
  }

  function submitOpportunity(values) {
    if (values.recipientEmail) {
      offerOpportunity(saveOpportunity(values, ROUTES.OPPORTUNITY_STATUS), values.recipientEmail);
      return;
    }
    if (isOffer) {
      form.setError('recipientEmail', { message: NO_RECIPIENT_MESSAGE }, { shouldFocus: true });
      return;
    }
    const opportunity = saveOpportunity(values);
    const presets = getDefaultPresets(opportunity.projectTypes);
    const proposalId = createProposal({ opportunity, presets });
    if (proposalId) navigation.navigate(ROUTES.SCOPE_BUILDER, { proposalId });
  }

  const footer = hasRecipient ? (
    <Button label="Send offer" disabled={isSaved} onPress={form.submit} />
  ) : (
    <Row align="stretch">
      <Button
        variant="secondary"
        label="Save"
        disabled={isSaved}
        onPress={form.handleSubmit((values) => saveOpportunity(values))}
      />
      <Button
        label={isOffer ? 'Send offer' : 'Save and start proposal'}
        disabled={isSaved}
        onPress={form.submit}
        style={styles.primaryButton}
      />
    </Row>
  );

  const isOfferFirst = isOffer || REFERRER_ROLE_TAGS.includes(user.roleTag);
  const offerCard = (
    <Card
      title={isOffer ? 'Offer to a contractor' : 'Offer to a contractor (optional)'}
      icon="hand-right-outline"
    >
      <RecipientField control={form.control} />
    </Card>
  );

  return (
    <Screen
      title="New opportunity"
      scroll
      footer={footer}
      onSubmit={form.submit}
      leaveGuard={leaveGuard}
    >
      {isOfferFirst && offerCard}
      <OpportunityFields form={form} />
      {!isOfferFirst && offerCard}
    </Screen>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flex: 1 },
});
