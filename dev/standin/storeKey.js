import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';

export const SAMPLE_APP = 'app.castlark';

/** A key pair made for this run: the `secret` that the functions sign with, and a check of what they signed. */
export async function storeKey(algorithm) {
  const { privateKey, publicKey } = await generateKeyPair(algorithm, { extractable: true });
  return {
    privateKey,
    secret: (await exportPKCS8(privateKey)).trim().replaceAll('\n', '\\n'),
    accepts: (token, audience) =>
      jwtVerify(token, publicKey, { audience, requiredClaims: ['iss', 'iat', 'exp'] }).then(Boolean, () => false),
  };
}
