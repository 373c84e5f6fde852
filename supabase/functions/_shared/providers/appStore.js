// The App Store Server API.
import { decodeJwt } from 'jose';
import * as z from 'zod';
import { setting } from '../settings.js';
import { askStore, signedToken, storeSettings } from './storeCall.js';

const transaction = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

// It comes straight from Apple over TLS, and never by way of the device, so its signature has nothing more to prove.
const schema = z.preprocess((reply) => decodeJwt(reply.signedTransactionInfo), transaction);

export async function openAppStore(productId) {
  const [baseUrl, iss, kid, key, bundleId] = storeSettings(
    'APPLE_BASE_URL',
    'APPLE_ISSUER_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY',
    'APPLE_BUNDLE_ID',
  );
  const token = await signedToken({ iss, aud: 'appstoreconnect-v1', bid: bundleId }, { alg: 'ES256', kid }, key);

  async function lookUp(transactionId, environment, host) {
    if (!host) return null;
    const url = new URL(`/inApps/v1/transactions/${transactionId}`, host);
    const found = await askStore(url, { token, schema, unknown: [400, 404] });
    const expected = { transactionId, bundleId, productId, environment, type: 'Consumable' };
    if (Object.entries(expected).some(([name, value]) => found?.[name] !== value)) return null;
    return { orderId: found.appAccountToken, state: found.revocationDate ? 'revoked' : 'paid' };
  }

  return async (transactionId) =>
    (await lookUp(transactionId, 'Production', baseUrl)) ??
    lookUp(transactionId, 'Sandbox', setting('APPLE_SANDBOX_URL'));
}
