// The web pages that sample search results point to. A script gives a `title` and the `html` of the article.

const SAMPLE =
  '<p>This sample page comes from the development stand-in. Set SEARCH_BASE_URL to search the web.</p>' +
  '<p>Sample figures: A has 12, B has 30 and C has 18.</p>';

export default {
  path: /^\/pages\//,
  secrets: (origin) => ({ FETCH_ALLOW_HOSTS: new URL(origin).host }),
  reply: (request, { title = 'Sample page', html = SAMPLE } = {}) => ({
    headers: { 'content-type': 'text/html; charset=utf-8' },
    body: `<!doctype html><html><head><title>${title}</title></head><body><article>${html}</article></body></html>`,
  }),
};
