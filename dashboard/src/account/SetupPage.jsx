import { zodResolver } from '@hookform/resolvers/zod';
import { TextInput } from '@mantine/core';
import { useForm } from 'react-hook-form';
import { useLocation } from 'wouter';
import { newCompany } from '../../../contract/adminSchemas.js';
import { createFirstCompany } from '../api/account.js';
import { Field, Form, FormActions } from '../widgets/Form.jsx';
import { EntryCard } from './EntryCard.jsx';
import { EmailField, PasswordField } from './SignInFields.jsx';

const SetupPage = ({ token }) => {
  const [, navigate] = useLocation();
  const form = useForm({
    resolver: zodResolver(newCompany),
    defaultValues: { companyName: '', email: '', password: '' },
  });
  const save = async company => {
    await createFirstCompany({ ...company, token });
    navigate('/', { replace: true });
  };
  return (
    <EntryCard
      title="Set up your company"
      lead="You will be its first admin. This link works once."
      footer={
        <>
          Already set up? <a href={import.meta.env.BASE_URL}>Sign in</a>
        </>
      }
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
        <FormActions label="Create company" />
      </Form>
    </EntryCard>
  );
};

export default SetupPage;
