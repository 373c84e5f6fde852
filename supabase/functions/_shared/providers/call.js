import { Failure } from '../rules/failure.js';
import { numberSetting, serviceSettings } from '../settings.js';

/** Whatever goes wrong in talking to an outside server becomes `unavailable`, unless it already has a code. */
const asServiceFailure = (error) => (error instanceof Failure ? error : new Failure('unavailable', error));

/**
 * Calls an outside server named in the settings, and returns what `read` makes of its successful response.
 * `explain(text)` may name a more exact error code from the body of a refusal.
 */
export async function callService(service, path, { json, body, signal, explain, read = (reply) => reply.json() } = {}) {
  const { baseUrl, apiKey } = serviceSettings(service);
  // The default leaves time to store a failure before a hosted function is stopped at 150 s.
  const deadline = AbortSignal.timeout(numberSetting('SERVICE_TIMEOUT_SECONDS', 135) * 1000);
  try {
    const response = await fetch(baseUrl + path, {
      method: json || body ? 'POST' : 'GET',
      headers: {
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(json) : body,
      redirect: 'error',
      signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
    });
    if (response.ok) return await read(response);
    const text = (await response.text()).slice(0, 2000);
    throw new Failure(explain?.(text) ?? 'unavailable', `${service} answered ${response.status}: ${text}`);
  } catch (error) {
    throw asServiceFailure(signal?.aborted ? signal.reason : error);
  }
}
