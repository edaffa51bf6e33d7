import * as z from 'zod';
import { decode, encode, KEYS, keysUnder, readText } from './documents.js';
import { emptyQueue } from './queueRules.js';

const item = z.looseObject({
  id: z.string(),
  order: z.number(),
  createdAt: z.string(),
});
const storedQueue = z.looseObject({
  actions: z.array(
    item.extend({
      kind: z.enum(['start', 'complete', 'availability', 'removePhoto']),
      payload: z.looseObject({}),
    }),
  ),
  photos: z.array(item.extend({ taskId: z.string(), fileName: z.string() })),
  notices: z.array(z.looseObject({ id: z.string() })),
  keptFiles: z.array(z.string()),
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

export const holdsUnsentWork = async storage => {
  const texts = await storage.getMany(await keysUnder(storage, KEYS.queues));
  return Object.values(texts)
    .map(parseQueue)
    .some(queue => !queue || countWaiting(queue) > 0);
};
