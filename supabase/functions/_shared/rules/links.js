/** The parsed address if it is an http(s) one, else null. */
export function webAddress(value) {
  try {
    const url = new URL(value);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

export const siteOf = (value) => webAddress(value)?.hostname.replace(/^www\./, '') ?? '';
