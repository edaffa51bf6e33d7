import { zodResolver } from '@hookform/resolvers/zod';
import { Text } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  newAgentBody,
  passwordResetBody,
} from '../../../contract/adminSchemas.js';
import { addAgent, resetPassword } from '../api/agents.js';
import { Dialog } from '../widgets/Dialog.jsx';
import { Form, FormActions } from '../widgets/Form.jsx';
import { IdentityFields, TemporaryPasswordField } from './AgentFields.jsx';
import { CredentialCard } from './CredentialCard.jsx';

// A form that ends in a sign-in card. `issue` gives {agent, password}.
const IssueDialog = ({ title, doneTitle, form, issue, onClose, children }) => {
  const [issued, setIssued] = useState(null);
  const { isDirty, isSubmitting } = form.formState;
  return (
    <Dialog
      title={issued ? doneTitle : title}
      size={issued ? 620 : 520}
      // A stray key must not lose what was typed, or a password shown once.
      closeOnEscape={!issued && !isDirty && !isSubmitting}
      onClose={onClose}
    >
      {issued ? (
        <CredentialCard {...issued} onDone={onClose} />
      ) : (
        <Form form={form} onSave={values => issue(values).then(setIssued)}>
          {children}
          <FormActions label={title} onCancel={onClose} />
        </Form>
      )}
    </Dialog>
  );
};

export const AddAgentDialog = ({ onClose }) => {
  const form = useForm({
    resolver: zodResolver(newAgentBody),
    defaultValues: { name: '', loginId: '', password: null },
  });
  return (
    <IssueDialog
      title="Add agent"
      doneTitle="Agent added"
      form={form}
      issue={addAgent}
      onClose={onClose}
    >
      <IdentityFields />
      <TemporaryPasswordField />
    </IssueDialog>
  );
};

export const ResetPasswordDialog = ({ agent, onClose }) => {
  const form = useForm({
    resolver: zodResolver(passwordResetBody),
    defaultValues: { password: null },
  });
  const issue = async body => ({
    agent,
    ...(await resetPassword(agent.id, body)),
  });
  return (
    <IssueDialog
      title="Reset password"
      doneTitle="Password reset"
      form={form}
      issue={issue}
      onClose={onClose}
    >
      <Text>
        <bdi>{agent.name}</bdi> is signed out of every phone. Unsent work stays
        on the phone, and goes out when they sign in again.
      </Text>
      <TemporaryPasswordField data-autofocus />
    </IssueDialog>
  );
};
