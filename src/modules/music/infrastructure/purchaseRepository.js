import { callFunction } from '@/shared/lib/functions';
import { settings } from '@/shared/lib/settings';
import { dataOf, supabase } from '@/shared/lib/supabase';

export const PURCHASES_PER_PAGE = 30;

const toPurchase = ({ id, song_id, title, status, created_at, job_status, error, progress }) => ({
  id,
  songId: song_id,
  title,
  status,
  boughtAt: created_at,
  job: { status: job_status, error, progress },
});

const newestFirst = () => supabase.from('purchases').select().order('created_at', { ascending: false }).order('id');

export const listPurchases = async (skip) =>
  (await dataOf(newestFirst().range(skip, skip + PURCHASES_PER_PAGE - 1))).map(toPurchase);

export const purchasesOfSong = async (songId) => (await dataOf(newestFirst().eq('song_id', songId))).map(toPurchase);

const ask = (action, body) => callFunction('stems', { action, ...body });

export const stems = {
  order: (store, songId) => ask('order', { store, songId }),
  verify: (store, transactionId) => ask('verify', { store, transactionId }),
  /** Has the stores asked again about one purchase, or all, and restarts any failed stem job among them. */
  restore: (purchaseId) => ask('restore', { purchaseId }),
  urlOf: async (purchaseId, stem) => settings.supabaseUrl + (await ask('download', { purchaseId, stem })).path,
};
