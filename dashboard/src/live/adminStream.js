import { createParser } from 'eventsource-parser';
import { HEARTBEAT_SECONDS } from '../../../contract/limits.js';
import { adminHeader } from '../api/request.js';

const SILENCE_MS = (2 * HEARTBEAT_SECONDS + 5) * 1000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;

// EventSource hides the status, so it cannot tell an outage from a sign-out.
const readUntilDropped = async ({ signal, onOpen, onEvent, onSignedOut }) => {
  const silence = new AbortController();
  const watch = () => setTimeout(() => silence.abort(), SILENCE_MS);
  let watchdog = watch();
  try {
    const response = await fetch('/admin/events', {
      cache: 'no-store',
      headers: adminHeader(),
      signal: AbortSignal.any([signal, silence.signal]),
    });
    if (response.status === 401) {
      onSignedOut();
    }
    if (!response.headers.get('Content-Type')?.includes('event-stream')) {
      return;
    }
    onOpen();
    const parser = createParser({
      onEvent: ({ event, data }) => onEvent(event, JSON.parse(data)),
    });
    const write = text => {
      clearTimeout(watchdog);
      watchdog = watch();
      parser.feed(text);
    };
    await response.body
      .pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write }));
  } catch {
    // However it broke, the caller reports the drop and connects again.
  } finally {
    clearTimeout(watchdog);
  }
};

// Keeps the company's stream open until `signal` aborts.
export const followAdminStream = async ({ onOpen, onDrop, ...listeners }) => {
  let wait = FIRST_RETRY_MS;
  const opened = () => {
    wait = FIRST_RETRY_MS;
    onOpen();
  };
  while (!listeners.signal.aborted) {
    await readUntilDropped({ ...listeners, onOpen: opened });
    if (!listeners.signal.aborted) {
      onDrop();
      const jittered = wait * (0.5 + Math.random() / 2);
      await new Promise(resolve => setTimeout(resolve, jittered));
      wait = Math.min(2 * wait, LONGEST_RETRY_MS);
    }
  }
};
