import { backend, dataOf } from '../_shared/backend.js';
import { startJob } from '../_shared/jobs.js';
import { Failure } from '../_shared/rules/failure.js';
import { STEMS } from '../_shared/rules/song.js';
import { stemKey } from '../_shared/stemKey.js';
import { signedPath } from '../_shared/storage.js';
import { openStore } from './stores.js';

const AT_ONCE = 10;

const JOB = {
  table: 'public.stem_jobs',
  runner: 'stems-step',
  from: ['waiting', 'failed'],
  status: 'separating',
  minutes: 45,
  cursor: {},
};

/** Brings a purchase and its stems in line with a receipt. Resolves to the purchase, if the member has one for it. */
async function settle(member, store, transactionId, { acknowledge, ...said }) {
  const receipt = { member, store, transactionId, ...said };
  const [purchase] = await dataOf(backend.rpc('settle_purchase', { receipt }));
  if (purchase?.status === 'verified') {
    if (purchase.song_id) await startJob({ ...JOB, id: purchase.id, member });
    await acknowledge?.();
  } else if (purchase?.status === 'refunded' && purchase.song_id) {
    await dataOf(backend.storage.from('stems').remove(STEMS.map((stem) => stemKey(purchase, stem))));
  }
  return purchase;
}

/** Asks the stores again about one purchase, or all of a member's. One that its store has forgotten stays as it is. */
async function recheck(member, id) {
  const theirs = backend
    .from('stem_purchases')
    .select()
    .match({ user_id: member, ...(id && { id }) });
  const known = await dataOf(theirs.not('transaction_id', 'is', null).order('created_at', { ascending: false }));
  const checked = [];
  for (const [store, purchases] of Map.groupBy(known, (purchase) => purchase.store)) {
    const receiptOf = await openStore(store);
    const check = async (purchase) => {
      const receipt = await receiptOf(purchase.transaction_id);
      return receipt ? settle(member, store, purchase.transaction_id, receipt) : purchase;
    };
    while (purchases.length > 0) checked.push(...(await Promise.all(purchases.splice(0, AT_ONCE).map(check))));
  }
  return checked;
}

export async function verify(member, { store, transactionId }) {
  const receiptOf = await openStore(store);
  const receipt = await receiptOf(transactionId);
  const purchase = receipt && (await settle(member, store, transactionId, receipt));
  if (!purchase) throw new Failure('receipt_refused');
  return { status: purchase.status };
}

/** This also starts the job again for a purchase whose stems failed. */
export async function restore(member, { purchaseId }) {
  const purchases = await recheck(member, purchaseId);
  return { restored: purchases.filter(({ status, song_id }) => status === 'verified' && song_id).length };
}

export async function download(member, { purchaseId, stem }) {
  const [purchase] = await recheck(member, purchaseId);
  if (purchase?.status === 'refunded') throw new Failure('purchase_refunded');
  if (!purchase?.stem_keys.includes(stemKey(purchase, stem))) throw new Failure('not_found');
  return { path: await signedPath('stems', stemKey(purchase, stem)) };
}
