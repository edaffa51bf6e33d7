import pLimit from 'p-limit';
import { createClient } from '../../Requests/createClient.js';
import { downloadPhoto } from '../../Requests/photoRequests.js';
import { cancelled } from '../../Requests/RequestFailure.js';
import { createWriter } from '../../Store/createWriter.js';
import { availabilityDropped } from '../../Store/workSlice.js';
import { startNotifications } from '../Notifications/startNotifications.js';
import { createMarkCommands } from '../Sync/createMarkCommands.js';
import { createPhotoStore } from '../Sync/createPhotoStore.js';
import { createRefresher } from '../Sync/createRefresher.js';
import { createWorkCommands } from '../Sync/createWorkCommands.js';
import { startSync } from '../Sync/startSync.js';
import { createPasswordCommands } from './createPasswordCommands.js';
import { sendWaiting } from './sendWaiting.js';

// A phone opens few connections to one host, and a Start must find one free.
const DOWNLOADS_AT_ONCE = 2;

// All that one signed-in agent can do. Once it is closed, nothing that holds on
// to it can read, write or send.
export const openSession = ({
  record,
  signInPassword,
  keychain,
  onEnded,
  ...shared
}) => {
  const { device, store, connection } = shared;
  const agentId = record.agent.id;
  const client = createClient({
    http: connection.http,
    tokens: record.tokens,
    saveTokens: tokens =>
      client.isClosed()
        ? Promise.reject(cancelled())
        : keychain.write('session', { ...record, tokens }),
    onSessionEnded: onEnded,
  });
  const writer = createWriter({ store, device, agentId });
  const photoStore = createPhotoStore({ device, store, agentId });
  const refresher = createRefresher({ ...shared, client, writer });
  const context = { ...shared, agentId, client, writer, photoStore, refresher };
  const sync = startSync(context);
  const notifications = startNotifications({
    ...context,
    onTaskEvent: sync.onTaskEvent,
  });

  const limitDownloads = pLimit(DOWNLOADS_AT_ONCE);
  const download = async storageUrl =>
    device.photoFiles.uriOfDownload(
      await limitDownloads(downloadPhoto, client, storageUrl),
    );

  return {
    ...createWorkCommands(context),
    ...createMarkCommands(context),
    key: record.key,
    agentId,
    notifications,
    loadTask: refresher.loadTask,
    loadHistory: refresher.loadHistory,
    keepOldTasks: refresher.keepOldTasks,
    syncNow: () => {
      connection.tryNow();
      return sync.catchUp();
    },
    sendWaiting: () => sendWaiting(context),
    queuedPhotoUri: photoStore.queuedUri,
    photoUri: async ({ id, storageUrl }) =>
      (await photoStore.localUri(id)) ??
      (storageUrl
        ? // A download cannot tell that its token has expired, but a list can.
          download(storageUrl).catch(() =>
            refresher.refreshActive().then(() => download(storageUrl)),
          )
        : null),
    ...createPasswordCommands(context, { agent: record.agent, signInPassword }),
    refreshToken: client.refreshToken,
    close: async ({ dropAvailability = false } = {}) => {
      client.close();
      sync.stop();
      const stopping = Promise.resolve(notifications.stop());
      // A photo that is being kept still reaches the queue.
      await photoStore.close();
      if (dropAvailability) {
        await writer.save(availabilityDropped()).catch(device.reportError);
      }
      await writer.close();
      await stopping.catch(device.reportError);
    },
  };
};
