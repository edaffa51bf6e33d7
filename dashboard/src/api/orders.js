import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { timeZoneId } from '../time.js';
import { queryClient } from './queryClient.js';
import { request } from './request.js';
import { TASKS_KEY } from './tasks.js';

const postImport = ({ file }, options, headers) => {
  const form = new FormData();
  form.set('options', JSON.stringify({ ...options, timeZone: timeZoneId }));
  form.set('file', file);
  return request('POST', '/tasks/import', { form, headers });
};

// A `source` is { id, file }. Its id also makes a repeated import harmless.
export const useImportPreview = (source, options) =>
  useQuery({
    queryKey: ['import', source.id, options],
    queryFn: () => postImport(source, { ...options, dryRun: true }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

export const importOrders = async (source, options) => {
  const reply = await postImport(source, options, {
    'Idempotency-Key': source.id,
  });
  queryClient.invalidateQueries({ queryKey: TASKS_KEY });
  return reply;
};

export const useReport = period =>
  useQuery({
    queryKey: ['report', period],
    queryFn: async () => {
      const query = { ...period, timeZone: timeZoneId };
      return (await request('GET', '/report', { query })).rows;
    },
    placeholderData: keepPreviousData,
  });
