// What the App Store and Google Play have in common.
import { importPKCS8, SignJWT } from 'jose';
import { Failure } from '../rules/failure.js';
import { numberSetting, setting } from '../settings.js';

/** The values of a store's settings. A store that lacks any is not set up, and nothing is sold or accepted for it. */
export function storeSettings(...names) {
  const values = names.map(setting);
  if (values.includes(undefined)) throw new Failure('purchases_unavailable');
  return values;
}

/** A five-minute JWT. The PEM key may be on one line, with `\n` for its line breaks. */
export async function signedToken(claims, header, pem) {
  const key = await importPKCS8(pem.replaceAll('\\n', '\n'), header.alg);
  const token = new SignJWT(claims).setProtectedHeader({ typ: 'JWT', ...header });
  return token.setIssuedAt().setExpirationTime('5m').sign(key);
}

/** A store's JSON reply as `schema` reads it, or null for one of the `unknown` statuses. */
export async function askStore(url, { token, schema, unknown = [], ...request }) {
  try {
    const response = await fetch(url, {
      ...request,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      redirect: 'error',
      signal: AbortSignal.timeout(numberSetting('SERVICE_TIMEOUT_SECONDS', 30) * 1000),
    });
    const text = await response.text();
    if (unknown.includes(response.status)) return null;
    if (!response.ok) throw new Error(`the store answered ${response.status}: ${text.slice(0, 2000)}`);
    return schema?.parse(JSON.parse(text));
  } catch (error) {
    throw new Failure('unavailable', error);
  }
}
