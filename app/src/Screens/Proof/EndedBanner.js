import { MESSAGES } from '../../../../contract/messages.js';
import { Banner } from '../../Widgets/Banner.js';

export const SAVED_FOR_ADMIN = 'Saved for your admin';
export const ALREADY_COMPLETED = 'This task is already completed';

const ENDINGS = {
  taken: {
    title: MESSAGES.taskChanged,
    text: 'It is no longer yours to do. If you have already done it, carry on: your admin will see what you add here.',
  },
  completed: {
    title: ALREADY_COMPLETED,
    text: 'What you send from here will not change it, but your admin will see it.',
  },
};

// For a task that ended while the agent was working on it. See useHeldTask.
export const EndedBanner = ({ ending }) => (
  <Banner tone="danger" {...ENDINGS[ending]} />
);
