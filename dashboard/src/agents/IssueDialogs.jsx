import { zodResolver } from '@hookform/resolvers/zod';
import { Text } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  newAgentBody,
  passwordResetBody,
} from '../../../contract/adminSchemas.js';
import {
  addAgent,
  fetchAgents,
  resetPassword,
  useAgents,
} from '../api/agents.js';
import { IssueDialog } from '../credentials/IssueDialog.jsx';
import { IdentityFields, TemporaryPasswordField } from './AgentFields.jsx';
import { CredentialCard } from './CredentialCard.jsx';

const issuePassword = async (agent, { password }) => ({
  agent,
  ...(await resetPassword(agent.id, { password })),
});

// A try whose reply was lost may have added the agent, with a password that
// nobody saw. The next try then finds them, and resets it.
const useAddAgent = () => {
  const agents = useAgents().data;
  const [unanswered] = useState(() => new Set());
  const hasLoginId = loginId => agent => agent.loginId === loginId;
  return async body => {
    const { loginId } = body;
    try {
      return await addAgent(body);
    } catch (error) {
      if (!error.code && agents && !agents.some(hasLoginId(loginId))) {
        unanswered.add(loginId);
      }
      const added =
        error.code === 'login_id_taken' &&
        unanswered.has(loginId) &&
        (await fetchAgents()).find(hasLoginId(loginId));
      if (!added || added.lastSeenAt) {
        throw error;
      }
      return issuePassword(added, body);
    }
  };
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
      issue={useAddAgent()}
      ifNoReply={({ name }) =>
        `No reply came, so ${name} may have been added. Try again, or if they are in Agents, reset their password to get a card.`
      }
      Card={CredentialCard}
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
  return (
    <IssueDialog
      title="Reset password"
      doneTitle="Password reset"
      form={form}
      issue={body => issuePassword(agent, body)}
      ifNoReply={() =>
        `No reply came, so the password of ${agent.name} may have been reset, which signs them out. Reset it again to get a card.`
      }
      Card={CredentialCard}
      onClose={onClose}
    >
      <Text>
        <bdi>{agent.name}</bdi> is signed out of every phone, and so goes
        Offline. Unsent work stays on the phone, and goes out when they sign in
        again.
      </Text>
      <TemporaryPasswordField data-autofocus />
    </IssueDialog>
  );
};
