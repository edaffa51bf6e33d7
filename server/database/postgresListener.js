import pg from 'pg';

export const CHANNEL = 'fleet_field';
const RECONNECT_MS = 250;

// Hears what every process publishes. Notifications sent while the connection
// is down are gone for good, so each reconnection is reported as a gap.
export const createListener = (settings, changes) => {
  let client;
  let retry;
  let stopped = false;

  const connect = async () => {
    client = new pg.Client(settings);
    client.on('error', error => changes.emit('connectionError', error));
    client.on('notification', ({ payload }) =>
      changes.emit('message', JSON.parse(payload)),
    );
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnectSoon);
  };

  const reconnect = () =>
    connect().then(
      () => changes.emit('gap'),
      () => {
        client.end();
        reconnectSoon();
      },
    );

  function reconnectSoon() {
    if (!stopped) {
      retry = setTimeout(reconnect, RECONNECT_MS);
    }
  }

  return {
    start: connect,
    stop: async () => {
      stopped = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
};
