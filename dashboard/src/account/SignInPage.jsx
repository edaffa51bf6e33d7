import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { adminLoginBody } from '../../../contract/adminSchemas.js';
import { signIn, useSetup } from '../api/account.js';
import { Form, FormActions } from '../widgets/Form.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { EntryCard } from './EntryCard.jsx';
import { EmailField, PasswordField } from './SignInFields.jsx';

const SignInPage = () => {
  const isFirstStart = useSetup().data?.needed;
  const form = useForm({
    resolver: zodResolver(adminLoginBody),
    defaultValues: { email: '', password: '' },
  });
  return (
    <EntryCard
      title="Sign in to the dashboard"
      lead="For company admins. Agents use the phone app."
      footer="Forgot your password? Another admin can remove you and add you again, or whoever runs this server can reset it."
    >
      {isFirstStart && (
        <Notice tone="primary" title="No company is set up yet">
          Open the one-time link that the server printed when it started.
        </Notice>
      )}
      <Form form={form} onSave={signIn}>
        <EmailField autoFocus />
        <PasswordField />
        <FormActions label="Sign in" />
      </Form>
    </EntryCard>
  );
};

export default SignInPage;
