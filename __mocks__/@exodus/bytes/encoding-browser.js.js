// The real module, loaded as on a phone. If it saw Node's Buffer, it would take Expo's TextDecoder for a complete one.
/* global jest */

const { Buffer } = globalThis;
globalThis.Buffer = undefined;
module.exports = jest.requireActual('@exodus/bytes/encoding-browser.js');
globalThis.Buffer = Buffer;
