import * as z from 'zod';
import { decode, encode, KEYS, readText, readTextsUnder } from './documents.js';
import { ACTION_KINDS } from './queueItems.js';
import { emptyQueue } from './queueRules.js';

const item = z.looseObject({
  id: z.string(),
  order: z.number(),
  createdAt: z.string(),
});
const photo = item.extend({
  kind: z.literal('photo').default('photo'),
  taskId: z.string(),
  fileName: z.string(),
});
const storedQueue = z.looseObject({
  actions: z.array(
    item.extend({
      kind: z.enum(ACTION_KINDS),
      payload: z.looseObject({}),
    }),
  ),
  photos: z.array(photo),
  notices: z.array(z.looseObject({ id: z.string() })),
  keptFiles: z.array(z.string()),
  sentSteps: z.record(z.string(), item).default({}),
  sentPhotos: z.array(photo).default([]),
  nextOrder: z.number(),
});

export const photoFileName = (agentId, photoId) => `${agentId}_${photoId}.jpg`;

export const photoFilesOf = async (device, agentId) =>
  (await device.photoFiles.list()).filter(name =>
    name.startsWith(`${agentId}_`),
  );

// Gives undefined for a queue that is damaged.
const parseQueue = text =>
  text === null ? emptyQueue() : storedQueue.safeParse(decode(text)).data;

export const peekQueue = async (storage, agentId) =>
  parseQueue(await readText(storage, KEYS.queue(agentId)));

// A damaged queue is set aside with its photos, and the agent is told.
export const loadQueue = async (device, agentId) => {
  const text = await readText(device.storage, KEYS.queue(agentId));
  const queue = parseQueue(text);
  if (queue) {
    return queue;
  }
  const id = device.newId();
  const replacement = {
    ...emptyQueue(),
    notices: [{ id, kind: 'queueSetAside' }],
    keptFiles: await photoFilesOf(device, agentId),
  };
  await device.storage.setMany({
    [KEYS.setAside(agentId, id)]: text,
    [KEYS.queue(agentId)]: encode(replacement),
  });
  return replacement;
};

export const countWaiting = queue => queue.actions.length + queue.photos.length;

// Android stores a row of over 2 MB but cannot read it back. This is some
// 3,000 items, and leaves room for a refusal on each.
const MOST_QUEUE_BYTES = 1_300_000;

export class QueueFullError extends Error {
  constructor() {
    super(
      'This phone cannot hold more unsent work. Find a connection and let it sync.',
    );
    this.name = 'QueueFullError';
  }
}

// A character takes three bytes at most, so most queues need no measuring.
const isTooLarge = text =>
  3 * text.length > MOST_QUEUE_BYTES &&
  new TextEncoder().encode(text).length > MOST_QUEUE_BYTES;

export const encodeQueue = (queue, before) => {
  const text = encode(queue);
  const hasGrown = countWaiting(queue) > countWaiting(before);
  if (hasGrown && isTooLarge(text)) {
    throw new QueueFullError();
  }
  return text;
};

export const holdsUnsentWork = async storage => {
  const texts = await readTextsUnder(storage, KEYS.queues);
  return Object.values(texts)
    .map(parseQueue)
    .some(queue => !queue || countWaiting(queue) > 0);
};
