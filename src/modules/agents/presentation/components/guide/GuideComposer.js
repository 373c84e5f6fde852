import { useTranslation } from 'react-i18next';
import { AGENT_LIMITS } from '#rules/agent';
import { Composer, Problem } from '@/shared/ui';
import { useDraft, useDraftPart } from '../../hooks/useDraft';
import { ExchangeQuote } from './ExchangeQuote';

export function GuideComposer({ chat: { step, last, problem, busy, type, send } }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const typing = useDraftPart((whole) => whole.typing);
  const exchange = useDraftPart((whole) => whole.exchange);
  const hasRole = useDraftPart(({ fields }) => fields.role !== '');
  const prompt = step ?? ((exchange && 'exchange') || (hasRole ? 'change' : 'role'));
  return (
    <>
      {exchange && <ExchangeQuote exchange={exchange} onRemove={() => draft.update(() => ({ exchange: undefined }))} />}
      <Problem problem={problem} limits={AGENT_LIMITS[step]} />
      <Composer
        value={typing}
        onChangeText={type}
        onSend={send}
        disabled={busy}
        autoFocus={!last || Boolean(exchange)}
        placeholder={t(`guide.prompts.${prompt}`)}
      />
    </>
  );
}
