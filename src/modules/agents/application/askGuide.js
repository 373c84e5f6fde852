import { GUIDE_TEXT_MAX, pickFields, TEXT_FIELDS } from '#rules/agent';
import { codeOf, Failure } from '#rules/failure';
import { countChars } from '#rules/text';
import { tidied } from '../domain/draft';
import { beginInterview } from '../domain/interview';
import { historyOf, withGuideReply } from '../domain/talk';

const NO_MODEL = ['not_configured', 'unavailable', 'unreachable'];

/**
 * Has the guide answer the last message of a draft's conversation. `show(preview)` gets the fields as they stream in,
 * and `undefined` at the end. The reply goes to this draft only, and only if it is still waiting for it.
 */
export async function askGuide({ draft, stream, show }) {
  const { fields: asked, talk } = draft.read();
  const { id, text, rework, exchange } = talk.at(-1);
  const earlier = talk.slice(0, -1);
  const finish = (change) => draft.read().talk.at(-1)?.id === id && draft.update(change);

  show({});
  try {
    const sent = pickFields(tidied(asked), TEXT_FIELDS);
    if (
      Object.values(sent)
        .flat()
        .some((value) => countChars(value) > GUIDE_TEXT_MAX)
    )
      throw new Failure('guide_too_long');
    const reply = await stream({ draft: sent, history: historyOf(earlier), text, rework, exchange }, (event, preview) =>
      show(preview),
    );
    finish((now) => withGuideReply(now, asked, reply));
  } catch (error) {
    const failure = codeOf(error);
    finish(
      !rework && NO_MODEL.includes(failure)
        ? beginInterview
        : () => ({ talk: [...earlier, { ...talk.at(-1), failure }] }),
    );
  } finally {
    show(undefined);
  }
}
