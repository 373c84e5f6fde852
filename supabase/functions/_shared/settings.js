import { Failure } from './rules/failure.js';

export const setting = (name) => Deno.env.get(name)?.trim() || undefined;

export const numberSetting = (name, fallback) => Number(setting(name)) || fallback;

export const perMinute = () => numberSetting('RATE_LIMIT_PER_MINUTE', 30);

export const historyChars = () => numberSetting('AI_HISTORY_CHARS', 12000);

export const isConfigured = (service) => Boolean(setting(`${service.toUpperCase()}_BASE_URL`));

/** Where an outside server is. Its address may be given with or without the closing `/v1`. */
export function serviceSettings(service) {
  if (!isConfigured(service)) throw new Failure('not_configured');
  const prefix = service.toUpperCase();
  return {
    baseUrl: setting(`${prefix}_BASE_URL`).replace(/(\/v1)?\/*$/, ''),
    apiKey: setting(`${prefix}_API_KEY`),
    model: setting(`${prefix}_MODEL`),
  };
}
