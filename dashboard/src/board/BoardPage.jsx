import './board.css';
import { Button, Stack } from '@mantine/core';
import { AlarmClock, Users } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'wouter';
import { SetOfflineDialog } from '../agents/AgentDialogs.jsx';
import { isQuiet, onlineFirst } from '../agents/agentState.js';
import { AgentTable } from '../agents/AgentTable.jsx';
import { QUIET_PHONES } from '../agents/LastHeard.jsx';
import { useAgents } from '../api/agents.js';
import { useBoard } from '../api/board.js';
import { listHref } from '../tasks/list/listQuery.js';
import { ImportButton } from '../imports/ImportButton.jsx';
import { NewTaskButton } from '../tasks/NewTaskButton.jsx';
import { Empty } from '../widgets/Empty.jsx';
import { Loaded } from '../widgets/Loaded.jsx';
import { Page } from '../widgets/Page.jsx';
import { toneStyle } from '../widgets/tone.js';
import { useNow } from '../widgets/useNow.js';
import { useUrlFilters } from '../widgets/useUrlFilters.js';
import { BOARD_COLUMNS, BoardRow } from './BoardRow.jsx';
import { Progress } from './Progress.jsx';
import { ToCheckCard } from './ToCheckCard.jsx';
import { UnassignedCard } from './UnassignedCard.jsx';
import { isOnBoard, VIEWS } from './views.js';

const sumOf = (board, name) =>
  Object.values(board.lines).reduce(
    (sum, line) => sum + (line?.[name] ?? 0),
    0,
  );

const Tile = ({
  as: Control = 'button',
  label,
  tone,
  icon: Icon,
  count,
  ...control
}) => (
  <Control className="card tile" style={toneStyle(tone)} {...control}>
    <Icon size={36} />
    <b>{count}</b> <span>{label}</span>
  </Control>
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

const AgentLines = ({ agents, board, now }) => {
  const [goingOffline, setGoingOffline] = useState(null);
  return (
    <>
      <AgentTable
        agents={onlineFirst(agents)}
        columns={BOARD_COLUMNS}
        Row={BoardRow}
        lines={board.lines}
        now={now}
        onSetOffline={setGoingOffline}
      />
      {agents.some(agent => isQuiet(agent, now)) && (
        <div className="note board-foot">{QUIET_PHONES}</div>
      )}
      {goingOffline && (
        <SetOfflineDialog
          agent={goingOffline}
          onClose={() => setGoingOffline(null)}
        />
      )}
    </>
  );
};

const Board = ({ agents, board }) => {
  const { filters, setFilter } = useUrlFilters();
  const now = useNow();
  const current = VIEWS.find(view => view.id === filters.show) ?? VIEWS[0];
  const agentsIn = ({ has }) => agents.filter(agent => has(agent, now));
  const shown = agentsIn(current);
  return (
    <>
      <div className="tiles" role="group" aria-label="What to show">
        {VIEWS.map(({ id, has, hasTasks, ...look }) => (
          <Tile
            key={id}
            {...look}
            count={
              agentsIn({ has }).length + (hasTasks ? board.toCheck.count : 0)
            }
            aria-pressed={id === current.id}
            onClick={() => setFilter('show', id)}
          />
        ))}
        <Tile
          as={Link}
          href={listHref({ overdue: true, by: 'due' })}
          label="Overdue"
          tone="danger"
          icon={AlarmClock}
          count={sumOf(board, 'overdue') + board.unassigned.overdue}
        />
      </div>
      <div className="columns board-columns">
        <Stack>
          {/* First, so that agents coming and going do not move its buttons. */}
          {current.hasTasks && <ToCheckCard {...board.toCheck} now={now} />}
          {(shown.length > 0 || !current.hasTasks) && (
            <div className="card board stacks-rows">
              {agents.length === 0 ? (
                <NoAgents />
              ) : (
                <AgentLines agents={shown} board={board} now={now} />
              )}
            </div>
          )}
        </Stack>
        <UnassignedCard {...board.unassigned} now={now} />
      </div>
    </>
  );
};

const DayTotal = ({ board }) =>
  board &&
  sumOf(board, 'total') > 0 && (
    <div className="day-total" role="group" aria-label="Today">
      <Progress
        done={sumOf(board, 'done')}
        total={sumOf(board, 'total')}
        overdue={sumOf(board, 'overdue')}
      />
    </div>
  );

const BoardPage = () => {
  const agentsQuery = useAgents();
  const boardQuery = useBoard();
  return (
    <Page
      title="Live board"
      badge={<DayTotal board={boardQuery.data} />}
      actions={
        <>
          <ImportButton />
          <NewTaskButton />
        </>
      }
    >
      <Loaded query={agentsQuery.data ? boardQuery : agentsQuery}>
        {board => (
          <Board agents={agentsQuery.data.filter(isOnBoard)} board={board} />
        )}
      </Loaded>
    </Page>
  );
};

export default BoardPage;
