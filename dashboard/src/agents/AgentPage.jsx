import { Button, Group, Stack } from '@mantine/core';
import { useState } from 'react';
import { useAgent } from '../api/agents.js';
import { StopsCard } from '../tasks/stops/StopsCard.jsx';
import { Card } from '../widgets/Card.jsx';
import { Fact, Facts } from '../widgets/Facts.jsx';
import { Loaded, NotFound } from '../widgets/Loaded.jsx';
import { Page } from '../widgets/Page.jsx';
import { useNow } from '../widgets/useNow.js';
import { AvailabilityChip, LongShiftChip, WaitingChip } from './AgentChips.jsx';
import {
  DisableAgentDialog,
  EditAgentDialog,
  EnableAgentDialog,
  SetOfflineDialog,
} from './AgentDialogs.jsx';
import { isOnline } from './agentState.js';
import { AvailabilityCard } from './AvailabilityCard.jsx';
import { ResetPasswordDialog } from './IssueDialogs.jsx';
import { LastHeard } from './LastHeard.jsx';
import { PhonesCard } from './PhonesCard.jsx';

const ACTIONS = [
  { label: 'Set Offline', Dialog: SetOfflineDialog, when: isOnline },
  { label: 'Edit', Dialog: EditAgentDialog },
  { label: 'Reset password', Dialog: ResetPasswordDialog },
  {
    label: 'Disable',
    Dialog: DisableAgentDialog,
    when: agent => agent.active,
    look: { variant: 'outline', color: 'danger' },
  },
  {
    label: 'Enable',
    Dialog: EnableAgentDialog,
    when: agent => !agent.active,
    look: { variant: 'filled' },
  },
];

const AgentActions = ({ agent }) => {
  const [open, setOpen] = useState(null);
  return (
    <>
      {ACTIONS.filter(({ when }) => when?.(agent) ?? true).map(action => (
        <Button
          key={action.label}
          variant="default"
          onClick={() => setOpen(action)}
          {...action.look}
        >
          {action.label}
        </Button>
      ))}
      {open && <open.Dialog agent={agent} onClose={() => setOpen(null)} />}
    </>
  );
};

const AgentDetail = ({ agent }) => {
  const now = useNow();
  return (
    <Page
      title={agent.name}
      back={{ href: '/agents', label: 'All agents' }}
      badge={
        <Group gap={4}>
          <AvailabilityChip agent={agent} />
          <LongShiftChip agent={agent} now={now} />
          <WaitingChip agent={agent} />
        </Group>
      }
      actions={<AgentActions agent={agent} />}
    >
      <div className="columns">
        <Stack>
          <StopsCard agentId={agent.id} />
          <Card title="Account">
            <Facts>
              <Fact label="Login ID">{agent.loginId}</Fact>
              <Fact label="Password">
                {agent.passwordIsTemporary
                  ? 'Temporary: they have not changed it yet'
                  : 'Chosen by the agent'}
              </Fact>
              <Fact label="Last heard">
                <LastHeard agent={agent} now={now} />
              </Fact>
            </Facts>
          </Card>
          <PhonesCard agentId={agent.id} />
        </Stack>
        <AvailabilityCard agentId={agent.id} />
      </div>
    </Page>
  );
};

const AgentPage = ({ params }) => (
  <Loaded query={useAgent(params.id)}>
    {agent => (agent ? <AgentDetail agent={agent} /> : <NotFound />)}
  </Loaded>
);

export default AgentPage;
