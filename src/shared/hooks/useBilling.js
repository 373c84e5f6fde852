import { createContext, useContext } from 'react';

/**
 * The device's side of an app store. An implementation is passed to `App` as `billing`.
 *
 * @typedef {{transactionId: string, orderId: string}} Transaction On Android its id is the purchase token.
 *
 * @typedef {object} Billing
 * @property {'apple' | 'google'} store
 * @property {(productId: string, orderId: string) => Promise<Transaction | null>} purchase
 *   Opens the store's sheet; null means that the person cancelled. `orderId` must travel with the payment, as Apple's
 *   `appAccountToken` or Google's `obfuscatedProfileId`.
 * @property {() => Promise<Transaction[]>} restore
 *   The transactions that the store still holds because they were never finished.
 * @property {(transactionId: string) => Promise<{finish: () => Promise<void>}>} verify
 *   Has the store on this device vouch for a transaction, or throws. `finish` lets the store drop it, and is called
 *   only once the backend has recorded it.
 */
export const BillingContext = createContext(null);

/** The app's Billing, or null in a build that has no store. */
export const useBilling = () => useContext(BillingContext);
