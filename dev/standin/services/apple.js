// The App Store's transaction look-up, for the fake Billing's transactions.
// A script may set `refunded`, or give `fields` that replace the transaction's own.
import { SignJWT } from 'jose';
import { readTransaction } from '../../billing/transactions.js';
import { SAMPLE_APP, storeKey } from '../storeKey.js';

const key = await storeKey('ES256');

async function reply({ url, headers }, { refunded, fields } = {}) {
  if (!(await key.accepts(headers.authorization?.replace('Bearer ', ''), 'appstoreconnect-v1'))) return { status: 401 };
  const transactionId = url.pathname.split('/').at(-1);
  const paid = readTransaction(transactionId);
  if (!paid) return { status: 404, json: { errorCode: 4040010, errorMessage: 'No such transaction.' } };
  const transaction = new SignJWT({
    transactionId,
    bundleId: SAMPLE_APP,
    productId: paid.productId,
    appAccountToken: paid.orderId,
    type: 'Consumable',
    environment: 'Production',
    ...(refunded && { revocationDate: Date.now() }),
    ...fields,
  }).setProtectedHeader({ alg: 'ES256' });
  return { json: { signedTransactionInfo: await transaction.sign(key.privateKey) } };
}

export default {
  path: /^\/inApps\/v1\/transactions\/[^/]+$/,
  secrets: (origin) => ({
    APPLE_BASE_URL: origin,
    APPLE_ISSUER_ID: 'stand-in',
    APPLE_KEY_ID: 'stand-in',
    APPLE_PRIVATE_KEY: key.secret,
    APPLE_BUNDLE_ID: SAMPLE_APP,
  }),
  reply,
};
