import { createContext, useContext } from 'react';
import { storedValues } from '@/shared/lib/deviceStore';
import { useKeyed } from '@/shared/lib/keyedState';

export const DraftContext = createContext(null);

/** The builder's draft, from `openDraft`. */
export const useDraft = () => useContext(DraftContext);

/** One part of the draft. Typing in a field re-renders only what shows that field. */
export function useDraftPart(select) {
  const { key, initial } = useDraft();
  return useKeyed(storedValues, key, (stored) => select(stored ?? initial));
}

export function useDraftField(field) {
  const draft = useDraft();
  return [useDraftPart(({ fields }) => fields[field]), (value) => draft.setField(field, value)];
}
