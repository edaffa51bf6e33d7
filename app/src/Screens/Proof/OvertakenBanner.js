import { MESSAGES } from '../../../../contract/messages.js';
import { Banner } from '../../Widgets/Banner.js';

export const OvertakenBanner = () => (
  <Banner
    tone="danger"
    title={MESSAGES.taskChanged}
    text="It is no longer yours to do. If you have already done it, carry on: your admin will see your photos and note."
  />
);
