import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { FILE_LIMITS } from '../../../contract/importFields.js';
import { timeZoneId } from '../time.js';
import { queryClient } from './queryClient.js';
import { request } from './request.js';
import { TASKS_KEY } from './tasks.js';

// The id makes a repeated import harmless. The bytes are read at once, since a
// browser will not send a file that has been saved again since it was chosen.
export const sourceOf = file => ({
  id: crypto.randomUUID(),
  name: file.name,
  bytes: file.slice(0, FILE_LIMITS.bytes + 1).arrayBuffer(),
});

const postImport = async ({ name, bytes }, options, headers) => {
  const form = new FormData();
  form.set('options', JSON.stringify({ ...options, timeZone: timeZoneId }));
  form.set('file', new File([await bytes], name));
  return request('POST', '/tasks/import', { form, headers });
};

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
