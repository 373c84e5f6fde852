// The Google Play Developer API. A transaction's id is its purchase token.
import * as z from 'zod';
import { askStore, signedToken, storeSettings } from './storeCall.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const STATES = ['paid', 'revoked', 'pending'];

const purchase = z.object({
  purchaseState: z.literal([0, 1, 2]),
  consumptionState: z.number(),
  obfuscatedExternalProfileId: z.string().optional(),
});

const voidedPage = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

async function accessToken(tokenUrl, iss, key) {
  const assertion = await signedToken({ iss, aud: tokenUrl, scope: SCOPE }, { alg: 'RS256' }, key);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const schema = z.object({ access_token: z.string() });
  return (await askStore(tokenUrl, { method: 'POST', body, schema })).access_token;
}

/** The tokens of the purchases that were refunded in the last 30 days. */
async function voidedTokens(ask, page) {
  const query = page ? `?${new URLSearchParams({ token: page })}` : '';
  const { voidedPurchases, tokenPagination } = await ask(`voidedpurchases${query}`, { schema: voidedPage });
  const next = tokenPagination?.nextPageToken;
  return [...voidedPurchases.map((each) => each.purchaseToken), ...(next ? await voidedTokens(ask, next) : [])];
}

export async function openPlayStore(productId) {
  const [baseUrl, packageName, ...account] = storeSettings(
    'GOOGLE_BASE_URL',
    'GOOGLE_PACKAGE_NAME',
    'GOOGLE_TOKEN_URL',
    'GOOGLE_CLIENT_EMAIL',
    'GOOGLE_PRIVATE_KEY',
  );
  const token = await accessToken(...account);
  const purchases = new URL(`/androidpublisher/v3/applications/${packageName}/purchases`, baseUrl);
  const ask = (path, request) => askStore(`${purchases}/${path}`, { token, ...request });
  let voided;

  return async (transactionId) => {
    const path = `products/${productId}/tokens/${transactionId}`;
    voided ??= voidedTokens(ask);
    const [found, refunds] = await Promise.all([ask(path, { schema: purchase, unknown: [400, 404, 410] }), voided]);
    const orderId = found?.obfuscatedExternalProfileId;
    if (refunds.includes(transactionId)) return { orderId, state: 'revoked' };
    if (!found) return null;
    // Google refunds a purchase that is not acknowledged within three days. Consuming it does that.
    const acknowledge = () => found.consumptionState === 0 && ask(`${path}:consume`, { method: 'POST' });
    return { orderId, state: STATES[found.purchaseState], acknowledge };
  };
}
