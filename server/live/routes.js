import * as z from 'zod';
import { unavailable } from '../http/errors.js';
import { forAdmin, forAgent } from '../http/routeOptions.js';
import { flagText, wholeNumberText } from '../http/validation.js';
import { SECOND } from '../times.js';
import { createAgentFeed } from './agentFeed.js';
import { createBoardFeed } from './boardFeed.js';
import { EventStream } from './EventStream.js';

const EVENTS = {
  produces: ['text/event-stream'],
  response: { 200: z.string().describe('Server-sent events') },
};
const resumeHeaders = z.looseObject({
  'last-event-id': z
    .preprocess(
      text => text || undefined,
      wholeNumberText(0, Number.MAX_SAFE_INTEGER).optional(),
    )
    .optional(),
});

export const liveRoutes = (app, services) => {
  const { database, settings } = services;
  const agentFeed = createAgentFeed(services, app.log);
  const boardFeed = createBoardFeed(services, app.log);
  const feeds = [agentFeed, boardFeed];
  let isClosing = false;

  for (const feed of feeds) {
    database.changes.on('message', feed.onMessage).on('gap', feed.onGap);
  }
  const heartbeat = setInterval(
    () => feeds.forEach(feed => feed.beat()),
    settings.heartbeatSeconds * SECOND,
  ).unref();
  app.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(heartbeat);
    feeds.forEach(feed => feed.close());
  });

  const openStream = (reply, { sessionId }) => {
    if (isClosing) {
      throw unavailable();
    }
    return new EventStream(reply, sessionId);
  };

  app.get(
    '/events',
    forAgent('Your task and availability events', {
      querystring: z.object({ compact: flagText }),
      headers: resumeHeaders,
      ...EVENTS,
    }),
    ({ agent, query, headers }, reply) => {
      agentFeed.add(openStream(reply, agent), agent, {
        lastEventId: headers['last-event-id'],
        isCompact: query.compact,
      });
    },
  );

  app.get(
    '/admin/events',
    forAdmin("The company's task, proof and agent events", EVENTS),
    ({ admin }, reply) => {
      boardFeed.add(openStream(reply, admin), admin);
    },
  );
};
