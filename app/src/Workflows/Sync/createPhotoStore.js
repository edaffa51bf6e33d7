import pLimit from 'p-limit';
import { isActive } from '../../../../contract/taskStates.js';
import { neededSentPhotos } from '../../Store/sentPhotos.js';
import { photoFileName, photoFilesOf } from '../../Store/storedQueue.js';

// A file stays while it is queued. One that the server has stays while its task
// is open, so that the agent can still see it with no signal, and while a
// restored server could need it again.
export const sweepPhotoFiles = async (device, agentId, readWork) => {
  const files = await photoFilesOf(device, agentId);
  const { queue, saved } = readWork();
  const needed = new Set([
    ...queue.keptFiles,
    ...[...queue.photos, ...neededSentPhotos({ queue, saved })].map(
      photo => photo.fileName,
    ),
    ...Object.values(saved?.entries ?? {})
      .filter(({ task }) => isActive(task))
      .flatMap(({ task }) => task.photos)
      .map(photo => photoFileName(agentId, photo.id)),
  ]);
  for (const fileName of files.filter(name => !needed.has(name))) {
    await device.photoFiles.remove(fileName);
  }
};

// One agent's photo files. Keeping and sweeping take turns, so a sweep never
// meets a file that is about to be queued.
export const createPhotoStore = ({ device, store, agentId }) => {
  const runExclusive = pLimit(1);
  let isSweepDue = false;

  const sweep = () => {
    if (!isSweepDue) {
      isSweepDue = true;
      runExclusive(() => {
        isSweepDue = false;
        return sweepPhotoFiles(device, agentId, () => store.getState().work);
      }).catch(device.reportError);
    }
  };

  return {
    sweep,
    keep: (sourceUri, photoId, enqueue) =>
      runExclusive(async () => {
        const fileName = photoFileName(agentId, photoId);
        await device.photoFiles.keep(sourceUri, fileName).catch(cause => {
          if (cause.name === 'UnreadablePhotoError') {
            throw cause;
          }
          throw new Error(
            'This photo could not be saved. Try another, or free some storage space.',
            { cause },
          );
        });
        await enqueue(fileName).catch(async error => {
          await device.photoFiles.remove(fileName).catch(device.reportError);
          throw error;
        });
      }),
    queuedUri: photoId =>
      device.photoFiles.uriOf(photoFileName(agentId, photoId)),
    localUri: async photoId => {
      const fileName = photoFileName(agentId, photoId);
      return (await device.photoFiles.exists(fileName))
        ? device.photoFiles.uriOf(fileName)
        : null;
    },
    afterKeeping: runExclusive,
    // The store must hold this agent's work until the last sweep is over.
    close: () => runExclusive(() => {}),
  };
};
