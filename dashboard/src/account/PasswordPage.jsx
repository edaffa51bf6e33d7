import { zodResolver } from '@hookform/resolvers/zod';
import { Box } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { passwordChangeBody } from '../../../contract/sessionSchemas.js';
import { useChangePassword } from '../api/account.js';
import { Form, FormActions } from '../widgets/Form.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { Page } from '../widgets/Page.jsx';
import { PasswordField } from './SignInFields.jsx';

const PasswordPage = () => {
  const [isChanged, setIsChanged] = useState(false);
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordChangeBody),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const save = async passwords => {
    await changePassword(passwords);
    setIsChanged(true);
  };
  return (
    <Box maw={480} mx="auto">
      <Page
        title="Change password"
        lead="This signs you out of your other browsers."
      >
        <Box className="card" p="lg">
          {isChanged ? (
            <Notice tone="success" title="Password changed">
              Use the new one the next time that you sign in.
            </Notice>
          ) : (
            <Form form={form} onSave={save}>
              <PasswordField
                name="currentPassword"
                label="Current password"
                autoFocus
              />
              <PasswordField name="newPassword" label="New password" isNew />
              <FormActions label="Change password" />
            </Form>
          )}
        </Box>
      </Page>
    </Box>
  );
};

export default PasswordPage;
