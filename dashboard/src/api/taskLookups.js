// What the task form looks up while the admin types.
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { request } from './request.js';

const PAUSE_MS = 200;
const SHORTEST_CUSTOMER_SEARCH = 2;

// Asks once typing pauses. `isCurrent` is false until then.
const useLookup = (path, parameter, text, options) => {
  const [settled] = useDebouncedValue(text, PAUSE_MS);
  const { data, error } = useQuery({
    queryKey: ['lookup', path, settled],
    queryFn: () => request('GET', path, { query: { [parameter]: settled } }),
    enabled: settled !== '',
    gcTime: 0,
    ...options,
  });
  return { data, error, isCurrent: settled === text };
};

export const usePinSuggestions = text => {
  const { isCurrent, ...lookup } = useLookup('/geocode', 'q', text);
  return isCurrent ? lookup : {};
};

export const useCustomers = typed => {
  const text = typed.trim().length < SHORTEST_CUSTOMER_SEARCH ? '' : typed;
  const { data } = useLookup('/customers', 'q', text, {
    placeholderData: keepPreviousData,
  });
  return (text && data?.customers) || [];
};

export const useTaskWithReference = (reference, exceptId) => {
  const { data, isCurrent } = useLookup('/tasks', 'reference', reference);
  return isCurrent && data?.tasks.find(({ id }) => id !== exceptId);
};

export const useLastSender = () =>
  useQuery({
    queryKey: ['lookup', '/last-sender'],
    queryFn: () => request('GET', '/last-sender'),
  }).data?.sender;
