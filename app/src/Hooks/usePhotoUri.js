import { useQuery } from '@tanstack/react-query';
import { useSession } from './runtime.js';

// `uri` is the phone's own file if it has one, and else the server's copy.
export const usePhotoUri = photo => {
  const session = useSession();
  const { data, isPending, refetch } = useQuery({
    queryKey: [session?.key, 'photo', photo.id],
    queryFn: () => session.photoUri(photo),
    // A download never changes, but a file is swept once its task closes.
    staleTime: query => (query.state.data?.startsWith('data:') ? Infinity : 0),
    gcTime: 60_000,
  });
  return {
    uri: data ?? null,
    isLoading: isPending,
    retry: refetch,
  };
};
