import { Button, Checkbox, Group } from '@mantine/core';
import { useSetState } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { countOutcomes } from '../../../contract/importFields.js';
import { countOf } from '../../../contract/messages.js';
import { isOnline } from '../agents/agentState.js';
import { useAgents } from '../api/agents.js';
import { importOrders } from '../api/orders.js';
import { ErrorNotice } from '../widgets/Notice.jsx';

const MOST_NAMED = 3;

const describeOffline = agents =>
  agents.length > MOST_NAMED
    ? `${agents.length} of these agents are Offline`
    : `Offline: ${agents.map(agent => agent.name).join(', ')}`;

export const ImportBar = ({
  source,
  options,
  preview,
  isCurrent,
  onImported,
}) => {
  const [consents, consent] = useSetState({
    override: false,
    skipInvalid: false,
  });
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => importOrders(source, { ...options, ...consents }),
  });
  const chosen = preview.rows.filter(
    ({ outcome, line }) =>
      outcome === 'new' ||
      (outcome === 'duplicate' && options.alsoLines.includes(line)),
  );
  const agentIds = new Set(chosen.map(({ task }) => task.agentId));
  const offline = (useAgents().data ?? []).filter(
    agent => agentIds.has(agent.id) && !isOnline(agent),
  );
  const { invalid } = countOutcomes(error?.rows ?? preview.rows);

  const consentTo = name => ({
    checked: consents[name],
    onChange: ({ target }) => {
      consent({ [name]: target.checked });
      reset();
    },
  });

  return (
    <div className="card form-foot">
      <ErrorNotice error={error} />
      <Group
        className="import-actions"
        justify="flex-end"
        gap="8px 24px"
        mt={8}
      >
        {invalid > 0 && (
          <Checkbox
            label={`Leave out ${countOf(invalid, 'invalid row')}`}
            description="Or mend the file and choose it again"
            {...consentTo('skipInvalid')}
          />
        )}
        {offline.length > 0 && (
          <Checkbox
            label="Assign anyway"
            description={describeOffline(offline)}
            {...consentTo('override')}
          />
        )}
        <Button
          type="submit"
          disabled={chosen.length === 0 || !isCurrent}
          loading={isPending}
          onClick={() => mutate(undefined, { onSuccess: onImported })}
        >
          Import {countOf(chosen.length, 'task')}
        </Button>
      </Group>
    </div>
  );
};
