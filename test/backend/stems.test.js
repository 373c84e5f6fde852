import { sampleTransaction } from '../../dev/billing/transactions.js';
import { STEMS, STEMS_PRODUCT } from '../../supabase/functions/_shared/rules/song.js';
import { lapseLeases } from '../support/database.js';
import { call } from '../support/functions.js';
import { askStems, buyStems, makeSong, nextTask, payForStems, probe, purchasesOf } from '../support/songs.js';
import { afterJob, dataOf, eventually, guest, newId, newMember, restartBackend, stack } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

let ann;
let song;

async function shortSong(member) {
  await standIn.script('music', nextTask({ seconds: 2 }));
  return makeSong(member);
}

beforeEach(async () => {
  ann = await newMember();
  song = await shortSong(ann);
  await standIn.reset();
});

const asked = async (service, path) => (await standIn.requests(service)).filter(({ url }) => url.endsWith(path));
const unlocked = async (member) =>
  (await dataOf(member.client.from('songs').select().is('stems_owned', true))).map(({ id }) => id);

const REFUNDS = {
  apple: (transactionId) => [{ when: transactionId, refunded: true, always: true }],
  google: (transactionId) => [
    { when: 'page-two', voided: [transactionId], always: true },
    { when: 'voidedpurchases', voided: ['another'], nextPage: 'page-two', always: true },
  ],
};
const refund = ({ store, transactionId }) => standIn.script(store, ...REFUNDS[store](transactionId));

describe.each(['apple', 'google'])('%s', (store) => {
  test('stems are made only after verification, and a refund takes them away', async () => {
    const paid = await payForStems(ann, song, store);
    const vocals = { ...paid, stem: 'vocals' };
    expect((await askStems(ann, 'download', vocals)).code).toBe('not_found');
    expect(await asked('music', '/release_task')).toEqual([]);

    for (const { result } of await Promise.all([askStems(ann, 'verify', paid), askStems(ann, 'verify', paid)])) {
      expect(result).toEqual({ status: 'verified' });
    }
    await afterJob('stem_jobs', paid.purchaseId);
    expect(await purchasesOf(ann)).toMatchObject([{ title: 'Night Train', status: 'verified', job_status: 'ready' }]);
    expect(await unlocked(ann)).toEqual([song.id]);
    expect(await asked('music', '/release_task')).toHaveLength(STEMS.length);
    expect((await askStems(ann, 'restore')).result).toEqual({ restored: 1 });

    const url = stack.url + (await askStems(ann, 'download', vocals)).result.path;
    const stem = probe(Buffer.from(await (await fetch(url)).arrayBuffer()));
    expect(stem).toMatchObject({ codecs: ['mp3'], title: 'Night Train (vocals)' });
    const [{ stem_keys }] = await dataOf(ann.client.from('stem_purchases').select());
    expect((await ann.client.storage.from('stems').createSignedUrl(stem_keys[0], 60)).error).toBeTruthy();

    await refund(paid);
    expect((await askStems(ann, 'download', vocals)).code).toBe('purchase_refunded');
    expect((await fetch(url)).ok).toBe(false);
    expect(await unlocked(ann)).toEqual([]);
  });

  test('Restore finds a refund, which only Apple can reverse', async () => {
    const paid = await buyStems(ann, song, store);
    await refund(paid);
    expect((await askStems(ann, 'restore')).result).toEqual({ restored: 0 });
    expect(await purchasesOf(ann)).toMatchObject([{ status: 'refunded', job_status: null }]);

    await standIn.reset();
    expect((await askStems(ann, 'restore')).result).toEqual({ restored: store === 'apple' ? 1 : 0 });
    const { purchaseId } = store === 'apple' ? paid : await buyStems(ann, song, store);
    expect(await afterJob('stem_jobs', purchaseId)).toMatchObject({ status: 'ready' });
  });

  test('a made-up transaction, or one for another product or no order, is refused', async () => {
    const { purchaseId } = await payForStems(ann, song, store);
    const wrong = ['2000000123', sampleTransaction('stickers', purchaseId), sampleTransaction(STEMS_PRODUCT, newId())];
    for (const transactionId of wrong) {
      expect((await askStems(ann, 'verify', { store, transactionId })).code).toBe('receipt_refused');
    }
    expect((await askStems(ann, 'verify', { store, transactionId: 'a/b?c' })).code).toBe('invalid');
    expect(await purchasesOf(ann)).toEqual([]);
  });

  test('a payment waits while the store is down or answers nonsense', async () => {
    const paid = await payForStems(ann, song, store);
    for (const fault of [DOWN, { raw: { json: { purchaseState: 'yes', signedTransactionInfo: 'yes' } } }]) {
      await standIn.script(store, { when: paid.transactionId, ...fault });
      expect((await askStems(ann, 'verify', paid)).code).toBe('unavailable');
    }
    expect(await unlocked(ann)).toEqual([]);
    expect((await payForStems(ann, song, store)).purchaseId).toBe(paid.purchaseId);
  });
});

test('one transaction unlocks one song for one member', async () => {
  const [second, bob] = await Promise.all([shortSong(ann), newMember()]);
  const paid = await payForStems(ann, song);
  expect((await askStems(bob, 'order', { store: 'apple', songId: song.id })).code).toBe('not_found');
  expect((await askStems(bob, 'verify', paid)).code).toBe('receipt_refused');
  expect((await askStems({ client: guest }, 'verify', paid)).code).toBe('unauthenticated');
  const ownWord = ann.client.from('stem_purchases').update({ status: 'verified' }).eq('id', paid.purchaseId);
  expect((await ownWord).error).toBeTruthy();

  await askStems(ann, 'verify', paid);
  await afterJob('stem_jobs', paid.purchaseId);
  expect((await askStems(bob, 'download', { ...paid, stem: 'bass' })).code).toBe('not_found');
  expect(await purchasesOf(bob)).toEqual([]);

  await payForStems(ann, second);
  await askStems(ann, 'verify', paid);
  expect(await unlocked(ann)).toEqual([song.id]);
  await dataOf(ann.client.from('songs').delete().eq('id', song.id));
  await askStems(ann, 'verify', paid);
  expect(await unlocked(ann)).toEqual([]);
  expect(await purchasesOf(ann)).toMatchObject([{ status: 'verified', song_id: null }]);
});

test('a payment whose song was deleted before verification pays for the next', async () => {
  const paid = await payForStems(ann, song);
  await dataOf(ann.client.from('songs').delete().eq('id', song.id));
  const second = await shortSong(ann);
  expect((await payForStems(ann, second)).purchaseId).toBe(paid.purchaseId);
  await askStems(ann, 'verify', paid);
  await afterJob('stem_jobs', paid.purchaseId);
  expect(await unlocked(ann)).toEqual([second.id]);
});

test('an Apple transaction of another app, kind or environment is refused', async () => {
  const paid = await payForStems(ann, song);
  for (const fields of [{ bundleId: 'app.other' }, { type: 'Non-Consumable' }, { environment: 'Sandbox' }]) {
    await standIn.script('apple', { fields });
    expect((await askStems(ann, 'verify', paid)).code).toBe('receipt_refused');
  }
});

test('a Google purchase is consumed only once it is paid', async () => {
  const paid = await payForStems(ann, song, 'google');
  for (const [status, purchaseState] of Object.entries({ pending: 2, failed: 1 })) {
    await standIn.script('google', { when: paid.transactionId, fields: { purchaseState } });
    expect((await askStems(ann, 'verify', paid)).result).toEqual({ status });
  }
  expect([await asked('google', ':consume'), await unlocked(ann)]).toEqual([[], []]);
  await buyStems(ann, song, 'google');
  expect(await asked('google', ':consume')).toHaveLength(1);
});

test('stems are not sold for a song that is not ready, or by a server that cannot separate', async () => {
  await standIn.script('music', { when: '/v1/models', models: ['acestep-v15-turbo'] }, nextTask({ status: 2 }));
  expect((await askStems(ann, 'order', { store: 'apple', songId: song.id })).code).toBe('stems_unavailable');
  const failed = await makeSong(ann);
  expect((await askStems(ann, 'order', { store: 'apple', songId: failed.id })).code).toBe('not_found');
});

test('a failed stem job goes on from where it stopped, with no second order', async () => {
  await standIn.script('music', nextTask(), nextTask({ status: 2 }));
  const paid = await buyStems(ann, song);
  expect(await purchasesOf(ann)).toMatchObject([{ status: 'verified', job_status: 'failed', error: 'no_audio' }]);
  expect((await askStems(ann, 'order', { store: 'apple', songId: song.id })).result).toEqual({ orderId: null });

  await askStems(ann, 'restore', paid);
  expect(await afterJob('stem_jobs', paid.purchaseId)).toMatchObject({ status: 'ready' });
  expect(await asked('music', '/release_task')).toHaveLength(STEMS.length + 1);
});

describe('after a restart with Apple not set up and Google slow', () => {
  afterAll(() => restartBackend());

  test('a stem job goes on, and no receipt is accepted', async () => {
    const unverified = await payForStems(ann, await shortSong(ann));
    const paid = await payForStems(ann, song);
    await standIn.reset();
    await standIn.script('music', { when: '/query_result', hold: 'never' });
    await askStems(ann, 'verify', paid);
    await eventually(async () => (await asked('music', '/query_result')).length);
    await restartBackend({ secrets: { APPLE_BASE_URL: '', SERVICE_TIMEOUT_SECONDS: '1' } });
    await lapseLeases();
    await call(ann.client, 'revive');
    expect(await afterJob('stem_jobs', paid.purchaseId)).toMatchObject({ status: 'ready' });

    const [{ song_id: songId }] = await dataOf(ann.client.from('stem_purchases').select().eq('status', 'pending'));
    expect((await askStems(ann, 'order', { store: 'apple', songId })).code).toBe('purchases_unavailable');
    expect((await askStems(ann, 'verify', unverified)).code).toBe('purchases_unavailable');
    await standIn.script('google', { hold: 'never' });
    expect((await askStems(ann, 'verify', { ...unverified, store: 'google' })).code).toBe('unavailable');
    expect(await unlocked(ann)).toEqual([song.id]);
  });
});
