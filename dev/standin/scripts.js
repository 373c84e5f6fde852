const REQUESTS_KEPT = 2000;

/** What tests have told the stand-in to do, and what it has been asked. test/support/standIn.js is the other end. */
export function createScripts() {
  let scripts = [];
  let requests = [];
  const gates = new Map();

  function gateNamed(name) {
    if (!gates.has(name)) {
      const gate = {};
      gate.opened = new Promise((open) => (gate.open = open));
      gates.set(name, gate);
    }
    return gates.get(name);
  }

  function take(service, { url, method, headers, text, json, bytes }) {
    requests.push({ service, url: url.href, method, headers, json, size: bytes.length });
    if (requests.length > REQUESTS_KEPT) requests.shift();
    const asked = `${url.pathname} ${[...url.searchParams.values()].join(' ')} ${text}`;
    const script = scripts.find((each) => each.service === service && asked.includes(each.when ?? ''));
    if (!script?.always) scripts = scripts.filter((each) => each !== script);
    return script;
  }

  const controls = {
    script({ service, replies }) {
      scripts.push(...replies.map((reply) => ({ ...reply, service })));
    },
    requests: ({ service }) => requests.filter((request) => request.service === service),
    release: ({ gate }) => gateNamed(gate).open(),
    reset() {
      gates.forEach(({ open }) => open());
      gates.clear();
      scripts = [];
      requests = [];
    },
  };

  return { take, controls, gate: (name) => gateNamed(name).opened };
}
