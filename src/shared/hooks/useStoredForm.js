import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { newId } from '../lib/ids';
import { useDeviceStore } from './useStored';

/**
 * A form that makes something new, and whose values stay on the device until it has.
 * If they are valid, `submit(send)` calls `send({id, values, forget})`. The id changes only with the values, so that
 * sending them twice makes one thing. Call `forget()` once that thing exists.
 */
export function useStoredForm(name, schema, blank) {
  const store = useDeviceStore();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { ...blank, ...store.read(name)?.values },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, values }) => type === 'change' && store.write(name, { values }),
      }),
    [name, store, subscribe],
  );

  function submission(values) {
    const id = store.read(name)?.id ?? newId();
    store.write(name, { id, values });
    return { id, values, forget: () => store.update(name, (kept) => (kept?.id === id ? undefined : kept)) };
  }

  return { control, submit: (send) => handleSubmit((values) => send(submission(values)))() };
}
