import { stack } from './stack.js';

async function control(name, body = {}) {
  const response = await fetch(`${stack.standInUrl}/__${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return JSON.parse(await response.text());
}

export const standIn = {
  /**
   * Queues replies for a service in dev/standin/services/, whose file says what else a reply can hold.
   * Any reply may have `when` (text that the request must contain), `always` (never used up), `hold` (a gate to wait
   * at) or `raw` (an exact HTTP reply).
   */
  script: (service, ...replies) => control('script', { service, replies }),
  requests: (service) => control('requests', { service }),
  release: (gate) => control('release', { gate }),
  reset: () => control('reset'),
  /** The address of a page, as the functions reach it. */
  page: (name) => `${stack.secrets.SEARCH_BASE_URL}/pages/${name}`,
};

export const DOWN = { raw: { status: 503, json: { error: { message: 'Loading model' } } } };

/** A model reply that calls one tool. */
export const toolCall = (name, input) => ({
  deltas: [{ tool_calls: [{ index: 0, id: `call-${name}`, function: { name, arguments: JSON.stringify(input) } }] }],
  finish: 'tool_calls',
});

/** The bodies of the requests that the model has had. */
export const modelRequests = async () => (await standIn.requests('ai')).map(({ json }) => json);
