import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { siteOf } from '#rules/links';
import { useOnline } from '@/shared/hooks/useOnline';
import { openPage } from '@/shared/lib/links';
import { Card, Chip, ChipRow, ErrorNotice, Tag, Text } from '@/shared/ui';
import { useQuickRead } from '../hooks/useDocumentSearch';

export function FoundDocument({ found }) {
  const { t } = useTranslation();
  const online = useOnline();
  const reading = useQuickRead(found);
  const { title, url, snippet, pdf } = found;
  return (
    <Card role="group" aria-label={title} className="gap-2 p-4">
      <Text weight="semibold" numberOfLines={3}>
        {title}
      </Text>
      <View className="flex-row items-center gap-2">
        <Tag accent={pdf ? 'amber' : 'plain'} label={t(pdf ? 'documentSearch.pdf' : 'documentSearch.page')} />
        <Text variant="caption" tone="faint" numberOfLines={1} className="flex-1">
          {siteOf(url)}
        </Text>
      </View>
      {snippet !== '' && (
        <Text variant="small" tone="soft" numberOfLines={3}>
          {snippet}
        </Text>
      )}
      <ErrorNotice error={reading.error} onRetry={reading.retry} />
      <ChipRow>
        <Chip
          accent="cyan"
          icon="flash-outline"
          label={t('documentSearch.quickRead')}
          busy={reading.busy}
          disabled={!online}
          onPress={reading.run}
        />
        <Chip role="link" icon="open-outline" label={t('documentSearch.open')} onPress={() => openPage(url)} />
      </ChipRow>
    </Card>
  );
}
