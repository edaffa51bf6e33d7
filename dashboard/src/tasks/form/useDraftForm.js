import { readSessionStorageValue } from '@mantine/hooks';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAdmin } from '../../api/account.js';
import { resolveTask } from './taskValues.js';

// A task form whose typing outlives a reload, a look at another page and an
// ended session. `basis` is whatever the typing started from, kept with it.
export const useDraftForm = ({ name, ...fresh }) => {
  const key = `draft:${useAdmin().data?.id}:${name}`;
  const [draft] = useState(() => readSessionStorageValue({ key }));
  const [{ basis, values: defaultValues }] = useState(draft ?? fresh);
  const form = useForm({ resolver: resolveTask, defaultValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name: changedField }) => {
          if (changedField) {
            sessionStorage.setItem(key, JSON.stringify({ basis, values }));
          }
        },
      }),
    [form, key, basis],
  );

  return {
    form,
    basis,
    wasRestored: Boolean(draft),
    exists: () => key in sessionStorage,
    discard: () => sessionStorage.removeItem(key),
  };
};
