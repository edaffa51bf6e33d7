import { SECOND } from '../times.js';

const GRACE_MS = 10 * SECOND;
const CHECK_MS = 50;

// On close, requests under way may finish. Their kept-alive connections are
// dropped as they fall idle, and whatever is left once the grace is over.
export const finishRequestsOnClose = app => {
  let check;
  let cutOff;
  app.addHook('preClose', async () => {
    check = setInterval(() => app.server.closeIdleConnections(), CHECK_MS);
    cutOff = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(check);
    clearTimeout(cutOff);
  });
};
