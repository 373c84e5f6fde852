import { useEffect, useRef } from 'react';

/** A ref for an input, which takes the focus each time that `cause` becomes a new truthy value. */
export function useFocusWhen(cause) {
  const input = useRef(null);
  useEffect(() => {
    if (cause) input.current?.focus();
  }, [cause]);
  return input;
}
