import { zodResolver } from '@hookform/resolvers/zod';
import { NativeSelect, TextInput } from '@mantine/core';
import { getCountries } from 'libphonenumber-js/min';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { companyEditBody } from '../../../contract/companySchemas.js';
import { readPhoneNumbers } from '../../../contract/phoneNumbers.js';
import { editCompany, useCompany } from '../api/company.js';
import { Card } from '../widgets/Card.jsx';
import { editedValues } from '../widgets/editedValues.js';
import { Field, Form, FormActions } from '../widgets/Form.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Notice } from '../widgets/Notice.jsx';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRIES = [
  { value: '', label: 'Not set' },
  ...getCountries()
    .map(value => ({ value, label: countryNames.of(value) }))
    .sort((a, b) => a.label.localeCompare(b.label, 'en')),
];

const valuesOf = ({ name, phone, country }) => ({
  name,
  phone: phone ?? '',
  country: country ?? '',
});

const describePhone = (phone, country) => {
  if (!phone.trim()) {
    return 'Gives agents a Call office button.';
  }
  const [number] = readPhoneNumbers(phone, country);
  return number
    ? `Call office dials ${number.dial}.`
    : 'No number can be dialled from this. Check its digits and the country.';
};

const DetailsForm = ({ company }) => {
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(companyEditBody),
    values: valuesOf(company),
    resetOptions: { keepDirtyValues: true },
  });
  const { phone, country } = useWatch({ control: form.control });
  const isEdited = Object.keys(form.formState.dirtyFields).length > 0;
  const save = async values => {
    setIsSaved(false);
    const saved = await editCompany(editedValues(form, values));
    form.reset(valuesOf(saved), { keepDirtyValues: false });
    setIsSaved(true);
  };
  return (
    <Form form={form} onSave={save}>
      <Field
        as={TextInput}
        name="name"
        label="Company name"
        description="Your agents see it in the app."
        autoComplete="organization"
      />
      <Field
        as={NativeSelect}
        name="country"
        label="Country"
        description="Phone numbers with no country code are read as this country's."
        data={COUNTRIES}
      />
      <Field
        as={TextInput}
        name="phone"
        label="Office phone"
        type="tel"
        description={describePhone(phone, country)}
      />
      {isSaved && !isEdited && <Notice tone="success">Saved</Notice>}
      <FormActions label="Save" />
    </Form>
  );
};

export const DetailsCard = () => (
  <Card title="Details">
    <Loaded query={useCompany()}>
      {company => <DetailsForm company={company} />}
    </Loaded>
  </Card>
);
