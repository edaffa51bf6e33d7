import { createParser } from 'eventsource-parser';
import * as z from 'zod';
import { availabilityReply } from '../../../contract/sessionSchemas.js';
import { liveTaskEvent } from '../../../contract/taskSchemas.js';

const position = z.coerce.number().int();

const readMessage = ({ event, id, data }) => {
  if (event === 'availability') {
    return { availability: availabilityReply.parse(JSON.parse(data)) };
  }
  if (event === 'task') {
    return {
      event: liveTaskEvent.parse(JSON.parse(data)),
      position: position.parse(id),
    };
  }
  return null;
};

// Hands over each piece's messages together, so that a burst is saved at once.
// A message that cannot be read is reported; the next list makes up for it.
export const listenToEvents = (
  client,
  { cursor, signal, onText, onMessages, onUnreadable },
) =>
  client.stream(() => {
    const messages = [];
    let isOurs = false;
    const parser = createParser({
      onEvent: message => {
        try {
          messages.push(readMessage(message));
        } catch (error) {
          onUnreadable(error);
        }
      },
    });
    return {
      url: '/events',
      headers: { 'Last-Event-ID': String(cursor) },
      signal,
      isOurs: () => isOurs,
      onText: text => {
        parser.feed(text);
        const read = messages.splice(0).filter(Boolean);
        if (read.length > 0) {
          isOurs = true;
          onMessages(read);
        }
        onText(text);
      },
    };
  });
