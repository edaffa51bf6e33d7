import { MESSAGES } from '../../../../contract/messages.js';
import { Banner } from '../../Widgets/Banner.js';

export const SAVED_AS_LATE_WORK = 'Saved for your admin';

export const OvertakenBanner = () => (
  <Banner
    tone="danger"
    title={MESSAGES.taskChanged}
    text="It is no longer yours to do. If you have already done it, carry on: your admin will see what you add here."
  />
);
