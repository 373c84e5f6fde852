import { Failure } from '#rules/failure';
import { fakeBilling as billing } from '../../../../dev/billing/fakeBilling';
import { askOutcome } from '../../../../dev/billing/StoreSheet';
import { buyStems, restorePurchases } from './stemPurchases';

jest.mock('../../../../dev/billing/StoreSheet', () => ({ askOutcome: jest.fn() }));

let stems;
const buy = () => buyStems({ billing, stems }, 'song');

beforeEach(async () => {
  for (const { transactionId } of await billing.restore()) await (await billing.verify(transactionId)).finish();
  askOutcome.mockReset().mockResolvedValue('purchase');
  stems = {
    order: jest.fn(async () => ({ orderId: 'order' })),
    verify: jest.fn(async () => ({ status: 'verified' })),
    restore: async () => ({ restored: 2 }),
  };
});

test('a cancel ends quietly and an error with a reason, and neither is verified', async () => {
  askOutcome.mockResolvedValueOnce('cancel').mockResolvedValueOnce('error');
  await buy();
  await expect(buy()).rejects.toThrow('purchase_failed');
  expect(stems.verify).not.toHaveBeenCalled();
});

test('the store is not opened for stems that are owned or cannot be made', async () => {
  stems.order.mockResolvedValueOnce({ orderId: null }).mockRejectedValueOnce(new Failure('stems_unavailable'));
  await buy();
  await expect(buy()).rejects.toThrow('stems_unavailable');
  expect(askOutcome).not.toHaveBeenCalled();
});

test('a payment is held until it is verified, and is never taken twice', async () => {
  stems.verify.mockRejectedValueOnce(new Failure('receipt_refused')).mockResolvedValueOnce({ status: 'pending' });
  await expect(buy()).rejects.toThrow('receipt_refused');
  await buy();
  expect(await billing.restore()).toHaveLength(1);
  await buy();
  expect(await billing.restore()).toEqual([]);
  expect(askOutcome).toHaveBeenCalledTimes(1);
});

test('Restore passes over another account’s payment, and works without a store', async () => {
  await billing.purchase('song_stems', 'theirs');
  stems.verify.mockRejectedValue(new Failure('receipt_refused'));
  expect(await restorePurchases({ billing, stems })).toBe(2);
  expect(await billing.restore()).toHaveLength(1);
  expect(await restorePurchases({ billing: null, stems })).toBe(2);
});
