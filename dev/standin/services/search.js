// SearXNG's JSON search. A script gives `results` and may give `unresponsive`.

const pictureAt = (address) => ({ img_src: address, thumbnail_src: address });

const sampleResults = (url) =>
  [1, 2, 3].map((n) => ({
    url: `${url.origin}/pages/sample-${n}`,
    title: `Sample source ${n}`,
    content: `A sample result from the development stand-in for “${url.searchParams.get('q')}”.`,
    ...(url.searchParams.get('categories') === 'images' && pictureAt(`${url.origin}/found-pictures/${n}`)),
  }));

export default {
  path: /^\/search$/,
  secrets: (origin) => ({ SEARCH_BASE_URL: origin }),
  reply: ({ url }, script) => ({
    json: { results: script?.results ?? sampleResults(url), unresponsive_engines: script?.unresponsive ?? [] },
  }),
};
