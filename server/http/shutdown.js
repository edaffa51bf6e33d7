import { SECOND } from '../times.js';

const GRACE_MS = 10 * SECOND;
const CHECK_MS = 50;

// On close, requests under way may finish. Their kept-alive connections are
// dropped as they fall idle, and whatever is left once the grace is over.
export const finishRequestsOnClose = app => {
  // Node takes a connection that was never used for a busy one, and does not
  // count one that is still in its TLS handshake.
  const sockets = new Set();
  app.server.on('connection', socket => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  const drop = chosen => chosen.forEach(socket => socket.destroy());
  const dropIdle = () => {
    app.server.closeIdleConnections();
    drop([...sockets].filter(socket => socket.bytesRead === 0));
  };

  let check;
  let cutOff;
  app.addHook('preClose', async () => {
    check = setInterval(dropIdle, CHECK_MS);
    cutOff = setTimeout(() => drop(sockets), GRACE_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(check);
    clearTimeout(cutOff);
  });
};
