// How the app reads a task. The server is updated first, so it may send fields,
// kinds of event and reasons that this app does not know.
import * as z from 'zod';
import { count } from '../../../contract/fields.js';
import * as contract from '../../../contract/taskSchemas.js';

// These stand in for fields that an older app did not save, until the task is
// fetched again.
export const TASK_DEFAULTS = contract.task.partial().parse({});

const { kind, actor } = contract.taskEvent.shape;
export const isKnownEvent = event =>
  kind.options.includes(event.kind) && actor.options.includes(event.actor);

const anyEvent = contract.taskEvent.extend({
  kind: z.string(),
  actor: z.string(),
});

const task = contract.task.extend({
  events: z.array(anyEvent).transform(events => events.filter(isKnownEvent)),
});
const oneTask = { task: z.union([task, contract.lostTask]) };
const manyTasks = { tasks: z.array(task) };

// The step routes put `seq` inside the task. This gives { task, seq }, as the rest do.
export const taskReply = z
  .looseObject({ seq: count })
  .transform(({ seq, ...fields }) => ({ task: fields, seq }))
  .pipe(z.object({ ...oneTask, seq: count }));
export const activeTasksReply = contract.activeTasksReply.extend(manyTasks);
export const historyReply = contract.historyReply.extend(manyTasks);
export const photoReply = contract.photoReply.extend(oneTask);
export const photoRemovalReply = contract.photoRemovalReply.extend(oneTask);
export const conflictReply = contract.conflictReply.extend(oneTask);
export const liveTaskEvent = anyEvent.extend({
  task: oneTask.task.optional(),
  seq: count,
});
