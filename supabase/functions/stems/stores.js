import { openAppStore } from '../_shared/providers/appStore.js';
import { openPlayStore } from '../_shared/providers/playStore.js';
import { STEMS_PRODUCT } from '../_shared/rules/song.js';

const STORES = { apple: openAppStore, google: openPlayStore };

export const STORE_NAMES = Object.keys(STORES);

/**
 * Signs in to a store for one request, or throws if it is not set up. Resolves to `receiptOf(transactionId)`, which
 * gives `{orderId, state, acknowledge?}`, or null unless the store knows it as a purchase of stems in this app.
 */
export const openStore = (name) => STORES[name](STEMS_PRODUCT);
