import { useSearchParams } from 'wouter';

// The list's filters ride along in a task's URL, so going back restores them.
export const useWithFilters = () => {
  const [params] = useSearchParams();
  return path => (params.size > 0 ? `${path}?${params}` : path);
};
