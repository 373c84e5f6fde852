// Google Play's purchase API, for the fake Billing's transactions.
// A script may give the `voided` purchase tokens and their `nextPage`, or `fields` that replace a purchase's own.
import { randomUUID } from 'node:crypto';
import { readTransaction } from '../../billing/transactions.js';
import { SAMPLE_APP, storeKey } from '../storeKey.js';

const TOKEN_PATH = '/oauth2/v4/token';
const ACCESS_TOKEN = randomUUID();

const key = await storeKey('RS256');

const refusal = (status) => ({ status, json: { error: { code: status, message: 'Refused by the stand-in.' } } });

async function signIn({ url, bytes }) {
  const accepted = await key.accepts(new URLSearchParams(bytes.toString()).get('assertion'), url.href);
  return accepted ? { json: { access_token: ACCESS_TOKEN } } : refusal(400);
}

function reply(request, { voided = [], nextPage, fields } = {}) {
  const { pathname } = request.url;
  if (pathname === TOKEN_PATH) return signIn(request);
  if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return refusal(401);
  if (pathname.endsWith('/voidedpurchases')) {
    const voidedPurchases = voided.map((purchaseToken) => ({ purchaseToken }));
    return { json: { voidedPurchases, tokenPagination: { nextPageToken: nextPage } } };
  }

  const [, productId, token, consuming] = /\/products\/([^/]+)\/tokens\/([^:]+)(:consume)?$/.exec(pathname);
  const paid = readTransaction(token);
  if (paid?.productId !== productId) return refusal(400);
  if (consuming) return { status: 204 };
  return { json: { purchaseState: 0, consumptionState: 0, obfuscatedExternalProfileId: paid.orderId, ...fields } };
}

export default {
  path: new RegExp(`^(${TOKEN_PATH}$|/androidpublisher/v3/applications/${SAMPLE_APP}/purchases/)`),
  secrets: (origin) => ({
    GOOGLE_BASE_URL: origin,
    GOOGLE_TOKEN_URL: origin + TOKEN_PATH,
    GOOGLE_CLIENT_EMAIL: 'stand-in@castlark.test',
    GOOGLE_PRIVATE_KEY: key.secret,
    GOOGLE_PACKAGE_NAME: SAMPLE_APP,
  }),
  reply,
};
