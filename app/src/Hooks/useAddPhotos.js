import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useSession } from './runtime.js';

const keyOf = task => ['addPhotos', task.id];

// Gives `add({ getUris, fromGallery })`, which queues those photos and resolves
// to how many there were. It carries on if the agent leaves the screen.
export const useAddPhotos = (task, { replaces }) => {
  const session = useSession();
  return useMutation({
    mutationKey: keyOf(task),
    mutationFn: async ({ getUris, fromGallery }) => {
      const uris = await getUris();
      // All are queued at once, so one bad file loses none of the others.
      await Promise.all(
        uris.map(uri => session.addPhoto(task, uri, { replaces, fromGallery })),
      );
      return uris.length;
    },
  }).mutateAsync;
};

// A gallery can take many seconds to hand over its photos after it has closed.
export const useIsAddingPhotos = task =>
  useIsMutating({ mutationKey: keyOf(task) }) > 0;
