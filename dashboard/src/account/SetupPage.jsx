import { zodResolver } from '@hookform/resolvers/zod';
import { Button, TextInput } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { useLocation } from 'wouter';
import * as z from 'zod';
import { newCompany } from '../../../contract/adminSchemas.js';
import { createFirstCompany, useSetup } from '../api/account.js';
import { Field, Form, FormActions } from '../widgets/Form.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { EntryCard } from './EntryCard.jsx';
import { EmailField, PasswordField } from './SignInFields.jsx';

// A slip in the only admin's password could be mended only from a shell.
const setupValues = newCompany
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: 'The two passwords differ',
  });

const UsedLink = () => (
  <EntryCard
    title="This link was already used"
    lead="The company is set up. Sign in, or ask one of its admins to add you."
  >
    <Button component="a" href={import.meta.env.BASE_URL}>
      Sign in
    </Button>
  </EntryCard>
);

const SetupForm = ({ token }) => {
  const [, navigate] = useLocation();
  const form = useForm({
    resolver: zodResolver(setupValues),
    defaultValues: { companyName: '', email: '', password: '', repeated: '' },
  });
  const save = async ({ companyName, email, password }) => {
    await createFirstCompany({ companyName, email, password, token });
    navigate('/', { replace: true });
  };
  return (
    <EntryCard
      title="Set up your company"
      lead="You will be its first admin. This link works once."
    >
      <Form form={form} onSave={save}>
        <Field
          as={TextInput}
          name="companyName"
          label="Company name"
          description="Your agents see it in the app."
          autoComplete="organization"
          autoFocus
        />
        <EmailField />
        <PasswordField isNew />
        <PasswordField
          name="repeated"
          label="Repeat password"
          autoComplete="new-password"
        />
        <FormActions label="Create company" />
      </Form>
    </EntryCard>
  );
};

const SetupPage = ({ token }) => (
  <Loaded query={useSetup()}>
    {({ needed }) => (needed ? <SetupForm token={token} /> : <UsedLink />)}
  </Loaded>
);

export default SetupPage;
