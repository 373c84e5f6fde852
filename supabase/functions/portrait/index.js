import { spendAllowance } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { generateImage } from '../_shared/providers/images.js';
import { screenRequest } from '../_shared/providers/model.js';
import { agentTextOf, PORTRAIT_FIELDS } from '../_shared/rules/agent.js';
import { firstChars, oneLine } from '../_shared/rules/text.js';

serve({ schema: agentTextOf(PORTRAIT_FIELDS) }, async ({ member, body }) => {
  await spendAllowance(member);
  const prompt =
    `A friendly app avatar for an assistant called ${body.name}: ${firstChars(oneLine(body.tagline || body.role), 240)}. ` +
    'One centred subject, bold flat illustration, plain background, no text.';
  await screenRequest('a picture', prompt);
  const { type, base64 } = await generateImage({ prompt });
  return { uri: `data:${type};base64,${base64}` };
});
