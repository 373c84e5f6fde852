import { useState } from 'react';

/** A menu for one of many things, and the sheets that it leads to. `open(subject)` shows the step named `menu`. */
export function useMenuFor() {
  const [subject, setSubject] = useState();
  const [step, goTo] = useState();

  function open(chosen) {
    setSubject(chosen);
    goTo('menu');
  }

  return { subject, step, open, goTo, close: () => goTo(undefined) };
}
