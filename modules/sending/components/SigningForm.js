// What the client fills in on the contractor's device: upgrades, name, signature and consent.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  Card,
  Checkbox,
  Dialog,
  FormField,
  ListRow,
  Screen,
  Text,
} from '@components/common';
import { useLeaveGuard } from '@hooks/useLeaveGuard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { getDocumentNoun, summarizePrice } from '@lib/document/labels';
import { SIGNED_ACCEPTANCE_SCHEMA } from '@lib/schemas/closing';
import { getConsentText } from '@lib/sending/acceptance';
import { getSignedCopyAddress } from '@lib/sending/versionStatus';

import { enqueueAnswer } from '../versionService';
import ChangesRow from './ChangesRow';
import DocumentViewer from './DocumentViewer';
import SignatureField, { BLANK_SIGNATURE } from './SignatureField';
import UpgradesField from './UpgradesField';

export default function SigningForm({ context, screenProps }) {
  const { target, version, document } = context;
  const navigation = useNavigation();
  const [isReading, setIsReading] = useState(false);
  const { control, formState, submit } = useSchemaForm({
    schema: SIGNED_ACCEPTANCE_SCHEMA,
    defaultValues: {
      upgradeIds: [],
      signerName: '',
      signature: BLANK_SIGNATURE,
      hasConsented: false,
    },
    onSubmit: signVersion,
  });
  const [upgradeIds, signerName] = useWatch({ control, name: ['upgradeIds', 'signerName'] });
  const leaveGuard = useLeaveGuard(formState.isDirty);
  const copyAddress = getSignedCopyAddress(version, document);
  const hasErrors = Object.keys(formState.errors).length > 0;

  function signVersion(values) {
    enqueueAnswer(context, { action: 'sign', ...values, signedAt: Date.now() });
    leaveGuard.allowLeave();
    navigation.popTo(screenProps.backTo.name, screenProps.backTo.params);
  }

  const footer = (
    <>
      {hasErrors && (
        <Text variant="caption" color="danger" align="center">
          Accepting takes your name, signature and consent.
        </Text>
      )}
      <Button
        variant="success"
        label={`Accept for ${summarizePrice(document, upgradeIds).total.value}`}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      {...screenProps}
      subtitle={document.company.name}
      scroll
      footer={footer}
      leaveGuard={leaveGuard}
    >
      <Card isList>
        <ListRow
          icon="document-text-outline"
          title={document.title}
          subtitle={`Read the whole ${getDocumentNoun(document)}`}
          onPress={() => setIsReading(true)}
        />
        {version.version > 1 && <ChangesRow proposalId={target.proposalId} document={document} />}
      </Card>
      <Card>
        <FormField control={control} name="upgradeIds" as={UpgradesField} document={document} />
      </Card>
      <Card>
        <FormField
          control={control}
          name="signerName"
          label="Full name"
          kind="name"
          autoComplete="off"
        />
        <FormField control={control} name="signature" as={SignatureField} signerName={signerName} />
        <FormField
          control={control}
          name="hasConsented"
          as={Checkbox}
          label={getConsentText(document)}
        />
      </Card>
      <Text variant="caption" align="center">
        {copyAddress
          ? `A signed copy goes to ${copyAddress}.`
          : `Ask ${document.company.name} to share the signed copy with you.`}
      </Text>
      {isReading && (
        <Dialog
          title={document.title}
          scroll={false}
          isPageSize
          onClose={() => setIsReading(false)}
        >
          <DocumentViewer document={document} storageKey={version.pdfKey} />
        </Dialog>
      )}
    </Screen>
  );
}
