import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { askOutcome } from './StoreSheet';
import { sampleTransaction } from './transactions';

// Like a real store, it holds each transaction through restarts until the app finishes it.
const HELD = 'sample-store:unfinished';

const held = async () => JSON.parse(await AsyncStorage.getItem(HELD)) ?? [];
const hold = (transactions) => AsyncStorage.setItem(HELD, JSON.stringify(transactions));

/** A Billing, as src/shared/hooks/useBilling.js describes it. Only the stand-in stores know its transactions. */
export const fakeBilling = {
  store: Platform.OS === 'android' ? 'google' : 'apple',

  async purchase(productId, orderId) {
    const outcome = await askOutcome();
    if (outcome === 'error') throw new Error('The sample store was asked to fail.');
    if (outcome === 'cancel') return null;
    const transaction = { transactionId: sampleTransaction(productId, orderId), orderId };
    await hold([...(await held()), transaction]);
    return transaction;
  },

  restore: held,

  async verify(transactionId) {
    const isOther = (transaction) => transaction.transactionId !== transactionId;
    if ((await held()).every(isOther)) throw new Error('The sample store holds no such transaction.');
    return { finish: async () => hold((await held()).filter(isOther)) };
  },
};
