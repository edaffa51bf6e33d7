import { readSessionStorageValue } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAdmin } from '../../api/account.js';
import { hasTyping, resolveTask } from './taskValues.js';

// A task form whose typing outlives a reload, a look at another page and an
// ended session.
export const useDraftForm = (name, freshValues) => {
  const key = `taskDraft:${useAdmin().data?.id}:${name}`;
  const [draft] = useState(() => readSessionStorageValue({ key }));
  const [defaultValues] = useState(draft ?? freshValues);
  const form = useForm({ resolver: resolveTask, defaultValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name: changedInput }) => {
          if (!hasTyping(values)) {
            sessionStorage.removeItem(key);
          } else if (changedInput) {
            sessionStorage.setItem(key, JSON.stringify(values));
          }
        },
      }),
    [form, key],
  );

  return {
    form,
    wasRestored: Boolean(draft),
    exists: () => key in sessionStorage,
    discard: () => sessionStorage.removeItem(key),
  };
};
