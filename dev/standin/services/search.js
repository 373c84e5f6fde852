// SearXNG's JSON search. A script gives `results` and may give `unresponsive`.

const sampleResults = (url) =>
  [1, 2, 3].map((n) => ({
    url: `${url.origin}/pages/sample-${n}`,
    title: `Sample source ${n}`,
    content: `A sample result from the development stand-in for “${url.searchParams.get('q')}”.`,
  }));

export default {
  path: /^\/search$/,
  secrets: (origin) => ({ SEARCH_BASE_URL: origin }),
  reply: ({ url }, script) => ({
    json: { results: script?.results ?? sampleResults(url), unresponsive_engines: script?.unresponsive ?? [] },
  }),
};
