import { LIMITS } from '../../../../contract/limits.js';
import { lastEdits } from '../../Store/taskFacts.js';
import * as work from '../../Store/workSlice.js';

// Room for a note that needs shortening, but not for a paste so large that
// Android could not read it back.
const LONGEST_DRAFT = 10 * LIMITS.note;

// What the agent does that stays on this phone. `task` is as the screen shows it.
export const createMarkCommands = ({ writer }) => {
  const typedNotes = new Map();

  return {
    // Each write takes the latest text, so fast typing builds no backlog.
    draftNote: (taskId, note) => {
      typedNotes.set(taskId, note.slice(0, LONGEST_DRAFT));
      return writer.save(() =>
        work.noteDrafted({ taskId, note: typedNotes.get(taskId) }),
      );
    },
    dismissNotice: noticeId => writer.save(work.noticeDismissed(noticeId)),
    dismissCard: taskId => writer.save(work.cardDismissed({ taskId })),
    markOpened: ({ id: taskId, assignmentId }) =>
      writer.save(work.taskOpened({ taskId, assignmentId })),
    // An edit that arrives after `task` was drawn stays marked.
    markSeen: (task, fields = task.changedFields ?? []) => {
      const edits = fields.map(field => [field, lastEdits(task)[field]]);
      return writer.save(
        work.editsSeen({ taskId: task.id, edits: Object.fromEntries(edits) }),
      );
    },
    // The agent leaves for a navigation app, to the 'recipient' or 'sender'.
    setOff: (taskId, { place = 'recipient' } = {}) =>
      writer.save(work.agentSetOff({ taskId, place })),
    forgetReturn: () => writer.save(work.agentReturned()),
    setPreferences: changes => writer.save(work.preferencesChanged(changes)),
  };
};
