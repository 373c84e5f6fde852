// The pictures that sample search results point to. A script may give their `width` and `height`.
import { samplePicture } from '../samplePicture.js';

export default {
  path: /^\/found-pictures\//,
  secrets: () => ({}),
  reply: (request, { width = 480, height = 640 } = {}) => ({
    headers: { 'content-type': 'image/png' },
    body: samplePicture(width, height),
  }),
};
