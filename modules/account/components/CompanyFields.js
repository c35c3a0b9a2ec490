// The fields of the company profile, grouped in cards.

import { StyleSheet } from 'react-native';

import { AddressField, Card, FormField } from '@components/common';

import BrandColorField from './BrandColorField';

export default function CompanyFields({ form, readOnly, logoField }) {
  const bindField = (name, nextName) => ({
    control: form.control,
    name,
    readOnly,
    onNext: nextName && (() => form.setFocus(nextName)),
  });

  return (
    <>
      <Card title="Business" icon="business-outline">
        <FormField {...bindField('name', 'licenseNumber')} label="Company name" kind="name" />
        <FormField
          {...bindField('licenseNumber', 'phone')}
          label="License number"
          kind="verbatim"
          autoCapitalize="characters"
        />
        <FormField {...bindField('phone', 'email')} label="Phone" kind="phone" />
        <FormField {...bindField('email', 'website')} label="E-mail" kind="email" />
        <FormField {...bindField('website', 'address')} label="Website" kind="url" />
        <FormField {...bindField('address')} label="Address" as={AddressField} />
      </Card>
      <Card title="Brand" icon="color-palette-outline">
        {logoField}
        <FormField {...bindField('brandColor')} label="Brand color" as={BrandColorField} />
      </Card>
      <Card title="On every proposal" icon="document-text-outline">
        <FormField
          {...bindField('taxRatePct')}
          label="Tax rate"
          kind="decimal"
          suffix="%"
          selectTextOnFocus
          hint="Drafts follow this rate unless you set another on Pricing."
        />
        <FormField
          {...bindField('termsText')}
          label="Terms"
          multiline
          placeholder="Payment, change order and warranty terms"
          inputStyle={styles.terms}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { height: 220 },
});
