import {
  agentReply,
  availabilityReply,
} from '../../../contract/sessionSchemas.js';
import { json, noContent } from './accepting.js';
import { idempotencyHeader, timesOf } from './queuedItems.js';

export const checkIn = (client, data) =>
  client.send(() => ({
    method: 'POST',
    url: '/agent/check-in',
    data,
    accept: response => {
      const agent = json(agentReply)(response);
      return (
        agent && {
          agent,
          serverAt: Date.parse(response.headers['server-time']),
        }
      );
    },
  }));

export const changePassword = (client, data, key) =>
  client.send(() => ({
    method: 'PUT',
    url: '/agent/password',
    headers: idempotencyHeader({ id: key }),
    data,
    isTriedOnce: true,
    accept: noContent,
  }));

export const registerDevice = (client, data) =>
  client.send(() => ({
    method: 'POST',
    url: '/devices',
    data,
    accept: noContent,
  }));

export const sendAvailability = (client, action, clock) =>
  client.send(() => ({
    method: 'PUT',
    url: '/agent/availability',
    headers: idempotencyHeader(action),
    data: { ...action.payload, ...timesOf(action, clock) },
    accept: json(availabilityReply),
  }));
