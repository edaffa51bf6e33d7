import { Anchor, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Link } from 'wouter';
import { LIMITS } from '../../../../contract/limits.js';
import { daysAhead, inStopOrder } from '../../../../contract/taskOrder.js';
import { setStops } from '../../api/taskChanges.js';
import { fetchMatchingTasks, useStops } from '../../api/tasks.js';
import { dayOf, formatDay, startOfDay, today } from '../../time.js';
import { Card } from '../../widgets/Card.jsx';
import { Loaded } from '../../widgets/Loaded.jsx';
import { Notice } from '../../widgets/Notice.jsx';
import { Toggle } from '../../widgets/Toggle.jsx';
import { useNow } from '../../widgets/useNow.js';
import { listHref } from '../list/listQuery.js';
import { StopList } from './StopList.jsx';

const fetchDoneToday = async agentId => {
  const filters = { agentId, by: 'completed', from: startOfDay(today()) };
  const { tasks } = await fetchMatchingTasks(
    filters,
    LIMITS.tasksPerBulkChange,
  );
  return tasks.map(task => task.id).reverse();
};

const DayOfStops = ({ agentId, tasks, isToday, now }) => {
  // The order that was asked for, shown until the server has answered.
  const [asked, setAsked] = useState([]);
  const {
    mutate,
    error,
    reset,
    variables: sent,
  } = useMutation({
    // Stops that are done count too, so that the tenth of the day is stop 10.
    mutationFn: async ids =>
      setStops(agentId, [
        ...(isToday ? await fetchDoneToday(agentId) : []),
        ...ids,
      ]),
    scope: { id: `stops of ${agentId}` },
  });
  const reorder = ids => {
    setAsked(ids);
    mutate(ids, { onSettled: () => setAsked([]) });
  };
  const saved = inStopOrder(tasks);
  const ordered = saved.toSorted(
    (a, b) => asked.indexOf(a.id) - asked.indexOf(b.id),
  );
  // If only the reply was lost, the live stream brings the new order.
  const wasSaved = error && `${sent}` === `${saved.map(task => task.id)}`;
  useEffect(() => {
    if (wasSaved) {
      reset();
    }
  }, [wasSaved, reset]);
  return (
    <>
      {error && !wasSaved && (
        <Notice tone="danger" title="The new order was not saved">
          {error.message}
        </Notice>
      )}
      <StopList tasks={ordered} now={now} onReorder={reorder} />
    </>
  );
};

const Days = ({ agentId, tasks }) => {
  const now = useNow();
  const [chosen, setChosen] = useState(0);
  const tasksOf = day => tasks.filter(task => daysAhead(task, { now }) === day);
  const days = [...new Set(tasks.map(task => daysAhead(task, { now })))].sort(
    (a, b) => a - b,
  );
  const shown = days.includes(chosen) ? chosen : days[0];
  return (
    <>
      <div className="chips" role="group" aria-label="Day">
        {days.map(day => (
          <Toggle
            key={day}
            isOn={day === shown}
            onChange={() => setChosen(day)}
          >
            {formatDay(startOfDay(dayOf(now), day))} · {tasksOf(day).length}
          </Toggle>
        ))}
      </div>
      <div className="note">
        Drag a stop by its handle, or press Space on the handle and use the
        arrow keys. The phone follows at once.
      </div>
      <DayOfStops
        key={shown}
        agentId={agentId}
        tasks={tasksOf(shown)}
        isToday={shown === 0}
        now={now}
      />
    </>
  );
};

export const StopsCard = ({ agentId }) => (
  <Card
    title="Stops"
    action={
      <Anchor component={Link} href={listHref({ agentId })} size="sm" fw={600}>
        All their tasks
      </Anchor>
    }
  >
    <Loaded query={useStops(agentId)}>
      {({ tasks }) =>
        tasks.length > 0 ? (
          <Days agentId={agentId} tasks={tasks} />
        ) : (
          <Text c="dimmed">No active tasks.</Text>
        )
      }
    </Loaded>
  </Card>
);
