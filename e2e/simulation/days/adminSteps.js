// What the dispatcher does. `day.takenAway` holds the tasks that may conflict.
import { randomUUID } from 'node:crypto';

const onOpenTask = act => async step => {
  const { world } = step.day;
  const { tasks } = await world.admin('GET', '/tasks?status=active');
  // By reference, since tasks made in the same millisecond have no set order.
  const task = step.pick(
    tasks.sort((a, b) => a.reference.localeCompare(b.reference)),
  );
  if (task) {
    await act(step, task);
  }
};

const takeAway = (name, act) =>
  onOpenTask((step, task) => {
    step.day.world.count(name);
    step.day.takenAway.add(task.id);
    return act(step.day, task);
  });

const holderOf = ({ agents }, task) =>
  agents.find(agent => agent.id === task.agentId);
const otherThan = ({ agents }, task) =>
  agents.find(agent => agent.id !== task.agentId);

const editing = field =>
  onOpenTask(({ day }, task) => {
    day.world.count(`${field} edit`);
    return day.world.edit(task, { [field]: randomUUID() });
  });

const noteOffline = (day, agentId, kind) =>
  day.operations.push({
    kind,
    agentId,
    availability: 'offline',
    isSaved: true,
    at: day.world.clock.now(),
  });

export const addTask = async (day, agent) => {
  const reference = `T${day.tasksMade++}`;
  day.tasks.push(await day.world.addTask(agent, { reference }));
};

export const ADMIN_STEPS = {
  assign: ({ day, chance }) => addTask(day, day.agents[chance(0.8) ? 0 : 1]),
  editRemarks: editing('remarks'),
  editAddress: editing('address'),
  cancel: takeAway('cancel', ({ world }, task) => world.cancel(task)),
  reassign: takeAway('reassign', (day, task) =>
    day.world.assign(task, otherThan(day, task)),
  ),
  awayAndBack: takeAway('reassign and back', async (day, task) => {
    await day.world.assign(task, null);
    await day.world.assign(task, holderOf(day, task));
  }),
  // The dashboard offers this only for an agent whom it shows as Online.
  setOffline: async ({ day }) => {
    const { world, agents } = day;
    const shown = await Promise.all(agents.map(world.readAgent));
    const { id } = shown.find(agent => agent.availability === 'online') ?? {};
    if (id) {
      world.count('admin sets Offline');
      noteOffline(day, id, 'forced');
      await world.admin('PUT', `/agents/${id}/availability`, {
        availability: 'offline',
      });
    }
  },
  resetPassword: ({ day, pick }) => {
    const { id, password } = pick(day.agents);
    day.world.count('session ended by admin');
    day.wasReset.add(id);
    noteOffline(day, id, 'reset');
    return day.world.admin('POST', `/agents/${id}/password`, { password });
  },
};
