// The form that edits an opportunity's client, job and notes.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, QueryState, Screen } from '@components/common';
import { ROUTES } from '@constants/routes';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { getDetailsPath, getOpportunityPath } from '@lib/documentPaths';
import { OPPORTUNITY_SCHEMA } from '@lib/schemas/opportunity';
import { mergeStatuses, useDocument } from '@services/sync';

import OpportunityFields from './components/OpportunityFields';
import { updateOpportunity } from './opportunityService';

function buildFormValues({ clientName, address, projectTypes }, details) {
  const { clientEmail = '', clientPhone = '', notes = '' } = details ?? {};
  return { clientName, clientEmail, clientPhone, address, projectTypes, notes };
}

function EditForm({ opportunity, details, screenProps }) {
  const navigation = useNavigation();
  const [initialValues] = useState(() => buildFormValues(opportunity, details));
  const form = useSchemaForm({
    schema: OPPORTUNITY_SCHEMA,
    defaultValues: initialValues,
    onSubmit: saveChanges,
  });
  const leaveGuard = useLeaveGuard(form.formState.isDirty);

  function saveChanges(values) {
    updateOpportunity(opportunity.id, values, initialValues);
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      {...screenProps}
      scroll
      footer={<Button variant="success" label="Save" onPress={form.submit} />}
      onSubmit={form.submit}
      leaveGuard={leaveGuard}
    >
      <OpportunityFields form={form} />
    </Screen>
  );
}

export default function EditOpportunityView({ opportunityId }) {
  const card = useDocument(getOpportunityPath(opportunityId));
  const details = useDocument(getDetailsPath(opportunityId));
  const status = mergeStatuses([card.status, details.status]);
  const screenProps = {
    title: 'Edit opportunity',
    backTo: { name: ROUTES.OPPORTUNITY, params: { opportunityId } },
  };

  if (status === 'ready' && card.document) {
    return (
      <EditForm opportunity={card.document} details={details.document} screenProps={screenProps} />
    );
  }
  return (
    <Screen {...screenProps}>
      <QueryState status={status} subject="opportunity" isMissing />
    </Screen>
  );
}
