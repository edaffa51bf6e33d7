import { Checkbox } from '@mantine/core';
import { useController, useFormContext } from 'react-hook-form';
import { AgentSelect } from '../agents/AgentSelect.jsx';
import { isOnline } from '../agents/agentState.js';
import { useAgent } from '../api/agents.js';
import { Notice } from '../widgets/Notice.jsx';

const NOBODY = { value: 'none', label: 'Nobody for now' };
// Stands for typed text that names no one agent. No schema takes it for an id.
const UNMATCHED = 'unmatched';

// The `agentId` and `override` fields of the surrounding form.
export const AssigneeFields = ({ holderId, ...props }) => {
  const { trigger } = useFormContext();
  const agentId = useController({ name: 'agentId' });
  const override = useController({ name: 'override' });
  const agent = useAgent(agentId.field.value).data;
  const fault = agentId.fieldState.error?.message;
  const refusal = override.fieldState.error?.message;
  const choose = value => {
    agentId.field.onChange(value === NOBODY.value ? null : value);
    // An override is given for one agent, never carried to the next.
    override.field.onChange(false);
    trigger('agentId');
  };
  return (
    <>
      <AgentSelect
        ref={agentId.field.ref}
        first={NOBODY}
        value={agentId.field.value ?? NOBODY.value}
        onChange={choose}
        onUnmatched={() => choose(UNMATCHED)}
        error={fault && (agent ? fault : 'Choose one agent from the list')}
        {...props}
      />
      {agent && agent.id !== holderId && (!isOnline(agent) || refusal) && (
        <Notice tone="warning" title={`${agent.name} is Offline`}>
          They may not see new work until they go Online.
          <Checkbox
            mt="xs"
            label="Assign anyway"
            ref={override.field.ref}
            checked={override.field.value}
            onChange={override.field.onChange}
            error={refusal && 'Tick this, or choose an Online agent'}
          />
        </Notice>
      )}
    </>
  );
};
