import { isActive } from '../../contract/taskStates.js';

export const ACTIVE = 'active';

// Tasks are indexed by stage, which is their status with the two active ones as
// one. A Start then moves no index entry, and has far fewer pages to sync.
export const stageOf = task => (isActive(task) ? ACTIVE : task.status);
