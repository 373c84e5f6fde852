import { createStore, useStore } from 'zustand';

/** State that outlives a screen, such as an answer that is still streaming, as one value for each key. */
export function keyedState() {
  const store = createStore(() => ({}));
  const read = (key) => store.getState()[key];
  const write = (key, value) => store.setState({ [key]: value });
  return { store, read, write, update: (key, change) => write(key, change(read(key))) };
}

const whole = (value) => value;

/** A key's value. The component re-renders only when the part that it selects changes. */
export const useKeyed = (state, key, select = whole) => useStore(state.store, (all) => select(all[key]));
