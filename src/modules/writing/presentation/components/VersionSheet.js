import { useTranslation } from 'react-i18next';
import { oneLine } from '#rules/text';
import { shortWhen } from '@/shared/lib/dates';
import { ErrorNotice, IconTile, ListRow, Sheet, Text } from '@/shared/ui';

const ACTION_ICONS = {
  generate: 'sparkles-outline',
  rewrite: 'refresh-outline',
  continue: 'arrow-forward-outline',
  expand: 'expand-outline',
  shorten: 'contract-outline',
  summarize: 'list-outline',
};

function VersionRow({ version: { n, action, at, edited, opening }, isCurrent, ...touch }) {
  const { t } = useTranslation();
  const facts = [t(`writing.actions.${action}.done`), shortWhen(at), edited && t('writing.edited')];
  return (
    <ListRow
      {...touch}
      start={<IconTile name={ACTION_ICONS[action]} accent={isCurrent ? 'cyan' : 'plain'} />}
      title={t(isCurrent ? 'writing.current' : 'writing.version', { n })}
      text={oneLine(opening)}
      note={facts.filter(Boolean).join(' · ')}
    />
  );
}

export function VersionSheet({ writing: { versions, currentVersion }, choice: { close, reverting } }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('writing.versions')} onClose={close}>
      <Text variant="small" tone="soft">
        {t('writing.versionsAbout')}
      </Text>
      <ErrorNotice error={reverting.error} onRetry={reverting.retry} />
      {[...versions].reverse().map((version) => (
        <VersionRow
          key={version.n}
          version={version}
          isCurrent={version.n === currentVersion}
          disabled={reverting.busy}
          onPress={() => reverting.run(version.n)}
        />
      ))}
    </Sheet>
  );
}
