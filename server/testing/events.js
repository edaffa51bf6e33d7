import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { createParser } from 'eventsource-parser';

const PATIENCE_MS = 15_000;

/**
 * Opens a live stream. `next(name, matches)` gives the next such event as
 * { event, id, data }, passing over others; a comment is named 'comment'.
 */
export const openEvents = async (url, headers) => {
  const [response] = await once(
    get(url, { headers, agent: false }),
    'response',
  );
  const arrivals = new EventEmitter();
  const received = [];
  const add = event => {
    received.push(event);
    arrivals.emit('change');
  };
  const parser = createParser({
    onEvent: event => add({ ...event, data: JSON.parse(event.data) }),
    onComment: () => add({ event: 'comment' }),
  });
  response.setEncoding('utf8').on('data', text => parser.feed(text));
  // A dropped connection is one of the ways that a stream ends.
  response.on('error', () => {}).on('close', () => arrivals.emit('change'));
  const change = () =>
    once(arrivals, 'change', { signal: AbortSignal.timeout(PATIENCE_MS) });

  let read = 0;
  return {
    status: response.statusCode,
    headers: response.headers,
    received,
    next: async (name, matches = () => true) => {
      for (;;) {
        while (read < received.length) {
          const event = received[read++];
          if ((!name || event.event === name) && matches(event.data)) {
            return event;
          }
        }
        if (response.closed) {
          throw new Error(`The stream ended before its next ${name} event`);
        }
        await change();
      }
    },
    ended: async () => {
      while (!response.closed) {
        await change();
      }
    },
    close: () => response.destroy(),
  };
};
