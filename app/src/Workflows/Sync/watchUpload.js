import { REQUEST_SILENCE_MS } from '../../Requests/createHttp.js';
import { unreachable } from '../../Requests/RequestFailure.js';

const CHECK_EVERY_MS = 5000;
// A live TCP connection carries at least about this much.
const BYTES_PER_ROUND_TRIP = 3000;

/**
 * Runs `send(signal)` for as long as its bytes, from `offset` to `end`, keep
 * arriving, and gives the upload's status. The phone's send buffer takes a
 * whole photo at once, so only the server can tell a slow upload from a dead one.
 * A request that `isShort` was cut to take only a few seconds.
 */
export const watchUpload = async (
  { clock, connection },
  { offset, end, mayBeBuffered, isShort, signal, send, askServer, onReceived },
) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let received = offset;
  let roundTripMs = 0;
  let hasLinkChanged = false;
  let timer;

  const patienceMs = isServerAnswering => {
    // A buffering proxy shows the server nothing until it has the last byte.
    if (mayBeBuffered && received === offset) {
      const roundTrips = isShort ? 0 : (end - offset) / BYTES_PER_ROUND_TRIP;
      return Math.max(roundTrips * roundTripMs, REQUEST_SILENCE_MS);
    }
    return isServerAnswering && hasLinkChanged ? 0 : REQUEST_SILENCE_MS;
  };

  const check = async () => {
    await new Promise(resolve => {
      timer = clock.setTimeout(resolve, CHECK_EVERY_MS);
    });
    const askedAt = clock.now();
    try {
      const status = await askServer(controller.signal);
      roundTripMs = Math.max(clock.now() - askedAt, 0);
      return { status };
    } catch (failure) {
      return { failure };
    }
  };

  const watch = async () => {
    let quietMs = 0;
    while (!controller.signal.aborted) {
      const { status, failure } = await check();
      if (status?.photo) {
        return status;
      } else if (status?.received > received) {
        received = status.received;
        quietMs = 0;
        onReceived(received);
      } else if (!failure?.isFromServer) {
        // A server that is only busy or failing may still be taking the bytes.
        quietMs += CHECK_EVERY_MS + roundTripMs;
        if (quietMs >= patienceMs(Boolean(status))) {
          break;
        }
      }
    }
    throw unreachable();
  };

  const stopListening = connection.onRetryTrigger(({ isNewLink }) => {
    hasLinkChanged ||= isNewLink;
  });
  signal.addEventListener('abort', abort);
  try {
    return await Promise.race([send(controller.signal), watch()]);
  } finally {
    abort();
    clock.clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    stopListening();
  }
};
