import { raiseSeq } from '../agents/rows.js';
import { publishProof } from './changes.js';
import { flagLateWork, refreshLateFlags } from './lateWork.js';
import { loadPhotos } from './rows.js';

// Brings a locked task up to date once a photo in `state` is added or removed.
export const afterPhotoChange = async (trx, task, state, { isNew }) => {
  if (state === 'late') {
    await (isNew ? flagLateWork : refreshLateFlags)(trx, task);
  } else {
    await loadPhotos(trx, task);
    // A problem's photo may arrive after its task was unassigned.
    if (task.agentId) {
      await raiseSeq(trx, task.agentId);
    }
  }
  publishProof(trx, task);
};
