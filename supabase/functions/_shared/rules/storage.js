export const SIGNED_URL_SECONDS = 600;

/**
 * `<member>/<id>`, or for one of an item's files `<member>/<item id>/<name>`. Policies go by the member's folder,
 * and an object is removed once no row has the id after it.
 */
export const objectKey = (...names) => names.join('/');
