// `billing` is the device's store, or null in a build that has none. `stems` is the backend.
import { Failure } from '#rules/failure';
import { STEMS_PRODUCT } from '#rules/song';

function storeFailed(error) {
  throw new Failure('purchase_failed', error);
}

/** The store keeps a transaction until the backend has recorded it, so a crash in between loses nothing. */
async function redeem({ billing, stems }, { transactionId }) {
  const { finish } = await billing.verify(transactionId).catch(storeFailed);
  const { status } = await stems.verify(billing.store, transactionId);
  if (status !== 'pending') await finish();
}

export async function buyStems({ billing, stems }, songId) {
  const { orderId } = await stems.order(billing.store, songId);
  if (!orderId) return;
  const paidBefore = (await billing.restore().catch(storeFailed)).find((held) => held.orderId === orderId);
  const transaction = paidBefore ?? (await billing.purchase(STEMS_PRODUCT, orderId).catch(storeFailed));
  if (transaction) await redeem({ billing, stems }, transaction);
}

/** Hands in each transaction that the store still holds. One that is refused may be another account's, and stays. */
export async function redeemUnfinished({ billing, stems }) {
  for (const transaction of (await billing?.restore().catch(storeFailed)) ?? []) {
    await redeem({ billing, stems }, transaction).catch((error) => {
      if (error.code !== 'receipt_refused') throw error;
    });
  }
}

/** Resolves to the number of purchases that apply. */
export async function restorePurchases({ billing, stems }) {
  await redeemUnfinished({ billing, stems });
  return (await stems.restore()).restored;
}
