import { Button } from '@mantine/core';
import { Plus, Users } from 'lucide-react';
import { memo, useState } from 'react';
import { Link } from 'wouter';
import { useAgents } from '../api/agents.js';
import { Empty } from '../widgets/Empty.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Page } from '../widgets/Page.jsx';
import { useNow } from '../widgets/useNow.js';
import { AvailabilityChip, WaitingChip } from './AgentChips.jsx';
import { AgentTable } from './AgentTable.jsx';
import { AddAgentDialog } from './IssueDialogs.jsx';
import { LastHeard } from './LastHeard.jsx';

const COLUMNS = {
  Name: '26%',
  'Login ID': '30%',
  Status: '22%',
  'Last heard': '22%',
};

const AgentRow = memo(({ agent, now }) => (
  <tr>
    <th scope="row">
      <Link href={`/agents/${agent.id}`} className="name-link row-link">
        <span className="clamped">{agent.name}</span>
      </Link>
    </th>
    <td>
      <span className="clamped">{agent.loginId}</span>
      {agent.passwordIsTemporary && (
        <div className="note">Temporary password</div>
      )}
    </td>
    <td>
      <div className="chips">
        <AvailabilityChip agent={agent} />
        <WaitingChip agent={agent} />
      </div>
    </td>
    <td>
      <LastHeard agent={agent} now={now} />
    </td>
  </tr>
));

const AgentsCard = () => {
  const now = useNow();
  const list = agents =>
    agents.length === 0 ? (
      <Empty icon={Users} title="No agents yet">
        Choose Add agent. You get a card with their login ID and password to
        hand over.
      </Empty>
    ) : (
      <AgentTable agents={agents} columns={COLUMNS} Row={AgentRow} now={now} />
    );
  return (
    <div className="card stacks-rows">
      <Loaded query={useAgents()}>{list}</Loaded>
    </div>
  );
};

const AddAgentButton = () => {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button
        leftSection={<Plus size={18} />}
        onClick={() => setIsAdding(true)}
      >
        Add agent
      </Button>
      {isAdding && <AddAgentDialog onClose={() => setIsAdding(false)} />}
    </>
  );
};

const AgentsPage = () => (
  <Page title="Agents" actions={<AddAgentButton />}>
    <AgentsCard />
  </Page>
);

export default AgentsPage;
