import { dataOf, supabase } from '@/shared/lib/supabase';

export const ITEMS_PER_PAGE = 30;

const toItem = ({ created_at, ...item }) => ({ ...item, createdAt: created_at });

/** A page of the member's items, newest first: of one kind, or with null of all. */
export const listItems = async (kind, skip) =>
  (await dataOf(supabase.rpc('list_library', { of_kind: kind, skip }))).map(toItem);

export const removeItem = (item) => dataOf(supabase.rpc('remove_from_library', { item }));
