import './board.css';
import { Button, Stack, ThemeIcon, UnstyledButton } from '@mantine/core';
import { Users } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'wouter';
import { SetOfflineDialog } from '../agents/AgentDialogs.jsx';
import { isQuiet, onlineFirst } from '../agents/agentState.js';
import { AgentTable } from '../agents/AgentTable.jsx';
import { QUIET_PHONES } from '../agents/LastHeard.jsx';
import { useAgents } from '../api/agents.js';
import { NewTaskButton } from '../tasks/NewTaskButton.jsx';
import { Empty } from '../widgets/Empty.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Page } from '../widgets/Page.jsx';
import { useNow } from '../widgets/useNow.js';
import { useUrlFilters } from '../widgets/useUrlFilters.js';
import { BOARD_COLUMNS, BoardRow } from './BoardRow.jsx';
import { UnassignedCard } from './UnassignedCard.jsx';
import { isOnBoard, VIEWS } from './views.js';

const Tile = ({ view: { label, tone, icon: Icon }, count, ...button }) => (
  <UnstyledButton className="card tile" {...button}>
    <ThemeIcon component="span" variant="light" color={tone} size={44}>
      <Icon size={22} />
    </ThemeIcon>
    <span>
      <b>{count}</b> <span className="note">{label}</span>
    </span>
  </UnstyledButton>
);

const NoAgents = () => (
  <Empty
    icon={Users}
    title="Nobody on the board yet"
    action={
      <Button component={Link} href="/agents" variant="light">
        Add your first agent
      </Button>
    }
  >
    Add an agent and hand them their sign-in card. You see here when they go
    Online.
  </Empty>
);

const Board = ({ agents, aside, onSetOffline }) => {
  const { filters, setFilter } = useUrlFilters();
  const now = useNow();
  const current = VIEWS.find(view => view.id === filters.show) ?? VIEWS[0];
  const agentsIn = view => agents.filter(agent => view.has(agent, now));
  return (
    <>
      <div className="tiles" role="group" aria-label="Who to show">
        {VIEWS.map(view => (
          <Tile
            key={view.id}
            view={view}
            count={agentsIn(view).length}
            aria-pressed={view === current}
            onClick={() => setFilter('show', view.id)}
          />
        ))}
      </div>
      <div className="columns" style={{ '--side': '296px' }}>
        <Stack gap={8}>
          <div className="card">
            {agents.length === 0 ? (
              <NoAgents />
            ) : (
              <AgentTable
                agents={onlineFirst(agentsIn(current))}
                columns={BOARD_COLUMNS}
                Row={BoardRow}
                now={now}
                onSetOffline={onSetOffline}
              />
            )}
          </div>
          {agents.some(agent => isQuiet(agent, now)) && (
            <div className="note">{QUIET_PHONES}</div>
          )}
        </Stack>
        {aside}
      </div>
    </>
  );
};

const LiveBoard = props => (
  <Loaded query={useAgents()}>
    {agents => <Board agents={agents.filter(isOnBoard)} {...props} />}
  </Loaded>
);

const BoardPage = () => {
  const [resting, setResting] = useState(null);
  return (
    <Page title="Live board" actions={<NewTaskButton />}>
      <LiveBoard aside={<UnassignedCard />} onSetOffline={setResting} />
      {resting && (
        <SetOfflineDialog agent={resting} onClose={() => setResting(null)} />
      )}
    </Page>
  );
};

export default BoardPage;
