import { createParser } from 'eventsource-parser';
import { STREAM_SILENCE_MS } from '../../../contract/limits.js';
import { adminHeader } from '../api/request.js';

// Reads the company's stream until it ends. EventSource is not used because it
// hides the status, and so cannot tell an outage from a sign-out.
export const readAdminStream = async ({
  signal,
  onOpen,
  onEvent,
  onSignedOut,
}) => {
  const silence = new AbortController();
  const watch = () => setTimeout(() => silence.abort(), STREAM_SILENCE_MS);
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
