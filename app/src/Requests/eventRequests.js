import { createParser } from 'eventsource-parser';
import * as z from 'zod';
import { availabilityReply } from '../../../contract/sessionSchemas.js';
import { liveTaskEvent } from './taskReplies.js';

const position = z.coerce.number().int();
// These announce a change that the list and the check-in bring.
const CATCH_UP_MESSAGES = ['stops', 'profile'];

// With `compact`, an event leaves out a task that the stream has just sent.
const readTaskEvent = (fields, sentTasks) => {
  if (fields.task) {
    sentTasks.delete(fields.taskId);
  }
  const event = liveTaskEvent.parse(fields);
  event.task ??= sentTasks.get(event.taskId);
  sentTasks.set(event.taskId, event.task);
  return event;
};

const readMessage = ({ event: name, id, data }, sentTasks) => {
  if (name === 'availability') {
    return { availability: availabilityReply.parse(JSON.parse(data)) };
  }
  if (name === 'task') {
    const event = readTaskEvent(JSON.parse(data), sentTasks);
    return event.task && { event, position: position.parse(id) };
  }
  return CATCH_UP_MESSAGES.includes(name) ? { needsCatchUp: true } : null;
};

// Hands over each piece's messages together, so that a burst is saved at once.
// A message that cannot be read is reported, and a fresh list makes up for it.
export const listenToEvents = (
  client,
  { cursor, signal, onText, onMessages, onUnreadable },
) =>
  client.stream(() => {
    const messages = [];
    const sentTasks = new Map();
    let isOurs = false;
    const parser = createParser({
      onEvent: message => {
        try {
          messages.push(readMessage(message, sentTasks));
        } catch (error) {
          onUnreadable(error);
          messages.push({ needsCatchUp: true });
        }
      },
    });
    return {
      url: '/events?compact=true',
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
