import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useSession } from './runtime.js';

// `uri` is the phone's own file if it has one, and else the server's copy. The
// file is deleted once its task closes: `markUnreadable` then looks again.
export const usePhotoUri = photo => {
  const session = useSession();
  const [unreadable, setUnreadable] = useState(null);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [session?.key, 'photo', photo.id],
    queryFn: () => session.photoUri(photo),
    // A photo that is not sent yet is on the phone, so it needs no looking for.
    initialData: () =>
      photo.storageUrl ? undefined : session?.queuedPhotoUri(photo.id),
    // A download never changes.
    staleTime: query => (query.state.data?.startsWith('data:') ? Infinity : 0),
    gcTime: 60_000,
  });
  const uri = data && data !== unreadable && !error ? data : null;

  return {
    uri,
    error,
    isLoading: !uri && isFetching,
    retry: () => {
      setUnreadable(null);
      return refetch();
    },
    markUnreadable: useCallback(() => {
      setUnreadable(data);
      refetch({ cancelRefetch: false });
    }, [data, refetch]),
  };
};
