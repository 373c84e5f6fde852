import { useTranslation } from 'react-i18next';
import { Bubble, Markdown, Text } from '@/shared/ui';
import { ChangeList } from './ChangeList';
import { ExchangeQuote } from './ExchangeQuote';

export function TalkEntry({ entry }) {
  const { t } = useTranslation();
  const { role, text, line, exchange, changes } = entry;
  if (role === 'user') {
    return (
      <Bubble own text={text}>
        {exchange && <ExchangeQuote exchange={exchange} />}
      </Bubble>
    );
  }
  if (line === 'noModel') {
    return (
      <Text role="status" variant="small" tone="faint" className="text-center">
        {t('guide.lines.noModel')}
      </Text>
    );
  }
  return (
    <Bubble wide={changes?.length > 0} text={line && t(`guide.lines.${line}`)}>
      {!line && <Markdown text={text} />}
      {(!line || changes?.length > 0) && <ChangeList entry={entry} className="-mb-2 border-t border-white/10" />}
    </Bubble>
  );
}
