import { NativeSelect, Text } from '@mantine/core';
import { useState } from 'react';
import { acceptCompletion } from '../../api/taskChanges.js';
import { ConfirmDialog } from '../../widgets/Dialog.jsx';
import { LateAction, lateCompletionsOf } from '../work/LateAction.jsx';
import { Photos } from '../work/Photos.jsx';

export const AcceptDialog = ({ tasks: [task], onClose }) => {
  const completions = lateCompletionsOf(task);
  const [agentId, setAgentId] = useState(completions.at(-1).agentId);
  const chosen = completions.findLast(action => action.agentId === agentId);
  const names = new Map(completions.map(one => [one.agentId, one.agentName]));
  return (
    <ConfirmDialog
      title={`Accept the completion of ${task.reference}?`}
      confirmLabel="Accept"
      tone="primary"
      onConfirm={() => acceptCompletion(task, agentId)}
      onClose={onClose}
    >
      {names.size > 1 && (
        <NativeSelect
          label="Completed by"
          data={[...names].map(([value, label]) => ({ value, label }))}
          value={agentId}
          onChange={({ target }) => setAgentId(target.value)}
        />
      )}
      <LateAction action={chosen} />
      <Photos
        kind="Unapplied photo"
        photos={task.lateWork.photos.filter(one => one.agentId === agentId)}
      />
      <Text>
        The task is completed with this proof, and goes into the History of{' '}
        <bdi>{chosen.agentName}</bdi>.{' '}
        {task.agentId && task.agentId !== agentId && (
          <>
            It is taken off the phone of <bdi>{task.agentName}</bdi>.
          </>
        )}
      </Text>
    </ConfirmDialog>
  );
};
