import { samplePicture } from '../samplePicture.js';

export default {
  path: /^\/v1\/images\/generations$/,
  secrets: (origin) => ({ IMAGE_BASE_URL: origin }),
  reply: ({ json }) => ({
    json: { data: [{ b64_json: samplePicture(...json.size.split('x').map(Number)).toString('base64') }] },
  }),
};
