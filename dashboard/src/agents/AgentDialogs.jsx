import { zodResolver } from '@hookform/resolvers/zod';
import { Checkbox, Text } from '@mantine/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { agentEditBody } from '../../../contract/adminSchemas.js';
import { countOf } from '../../../contract/messages.js';
import { editAgent, setOffline } from '../api/agents.js';
import { useStops } from '../api/tasks.js';
import { ChangeDialog } from '../tasks/change/ChangeDialog.jsx';
import { ConfirmDialog, Dialog } from '../widgets/Dialog.jsx';
import { editedValues } from '../widgets/editedValues.js';
import { Form, FormActions } from '../widgets/Form.jsx';
import { Notice } from '../widgets/Notice.jsx';
import { IdentityFields } from './AgentFields.jsx';

export const EditAgentDialog = ({ agent, onClose }) => {
  const form = useForm({
    resolver: zodResolver(agentEditBody),
    defaultValues: { name: agent.name, loginId: agent.loginId },
  });
  return (
    <Dialog
      title="Edit agent"
      closeOnEscape={!form.formState.isDirty}
      onClose={onClose}
    >
      <Form
        form={form}
        onSave={body =>
          editAgent(agent.id, editedValues(form, body)).then(onClose)
        }
      >
        <IdentityFields />
        <FormActions label="Save" onCancel={onClose} />
      </Form>
    </Dialog>
  );
};

export const DisableAgentDialog = ({ agent, onClose }) => {
  const stops = useStops(agent.id);
  const [shouldMove, setShouldMove] = useState(true);
  const [toMove, setToMove] = useState(null);
  const disable = async () => {
    await editAgent(agent.id, { active: false });
    const tasks = shouldMove && (await stops.refetch()).data?.tasks;
    if (tasks?.length > 0) {
      setToMove(tasks);
    } else {
      onClose();
    }
  };
  return toMove ? (
    <ChangeDialog kind="assign" tasks={toMove} onClose={onClose} />
  ) : (
    <ConfirmDialog
      title={`Disable ${agent.name}?`}
      confirmLabel={agent.waiting > 0 ? 'Disable anyway' : 'Disable'}
      staysOpen
      onConfirm={disable}
      onClose={onClose}
    >
      <Text>
        They are signed out at once and cannot sign in until you enable them.
        Their history stays.
      </Text>
      {agent.waiting > 0 && (
        <Notice tone="warning" title="Their phone has unsent work">
          It last reported {countOf(agent.waiting, 'change')} waiting. Nothing
          can be sent while they are disabled.
        </Notice>
      )}
      {agent.activeTasks > 0 && (
        <Checkbox
          label={`Then move their ${countOf(agent.activeTasks, 'active task')}`}
          description="You choose who gets the work next."
          checked={shouldMove}
          onChange={({ target }) => setShouldMove(target.checked)}
        />
      )}
    </ConfirmDialog>
  );
};

export const EnableAgentDialog = ({ agent, onClose }) => (
  <ConfirmDialog
    title={`Enable ${agent.name}?`}
    confirmLabel="Enable"
    tone="primary"
    onConfirm={() => editAgent(agent.id, { active: true })}
    onClose={onClose}
  >
    <Text>They can sign in again with the password that they had.</Text>
  </ConfirmDialog>
);

export const SetOfflineDialog = ({ agent, onClose }) => (
  <ConfirmDialog
    title={`Set ${agent.name} Offline?`}
    confirmLabel="Set Offline"
    tone="primary"
    onConfirm={() => setOffline(agent.id)}
    onClose={onClose}
  >
    <Text>
      Their app tells them, and they keep their tasks. Only they can go Online
      again, from their phone.
    </Text>
  </ConfirmDialog>
);
