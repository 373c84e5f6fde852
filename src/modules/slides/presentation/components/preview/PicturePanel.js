import { useTranslation } from 'react-i18next';
import { DECK_LIMITS } from '#rules/deck';
import { siteOf } from '#rules/links';
import { useOnline } from '@/shared/hooks/useOnline';
import { openPage } from '@/shared/lib/links';
import { ActionRow, Card, Chip, ChipRow, ErrorNotice, Field, IconButton, Working } from '@/shared/ui';
import { usePictureSource, usePictureSwap } from '../../hooks/usePicture';

const WAYS = { search: { icon: 'search', accent: 'cyan' }, generate: { icon: 'sparkles', accent: 'violet' } };

export function PicturePanel({ deck, slide }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { scene, setScene, problem, swapping, swap } = usePictureSwap(deck, slide);
  const picture = deck.pictures[slide.id];
  const loading = usePictureSource(picture?.key);
  const source = picture?.source?.url;
  const blocked = !online || swapping.busy;
  const remove = () => swap('remove');
  return (
    <Card>
      <Field
        multiline
        label={t('slides.picture')}
        value={scene}
        onChangeText={setScene}
        limits={DECK_LIMITS.scene}
        problem={problem}
      />
      {swapping.busy && <Working label={t('slides.swapping')} />}
      <ErrorNotice error={swapping.error} onRetry={swapping.retry} />
      <ErrorNotice error={loading.error} onRetry={loading.retry} />
      <ChipRow>
        {Object.entries(WAYS).map(([way, look]) => (
          <Chip
            key={way}
            {...look}
            label={t(`slides.ways.${way}`)}
            disabled={blocked || Boolean(problem)}
            onPress={() => swap(way)}
          />
        ))}
        {picture && (
          <IconButton
            icon="trash-outline"
            size={20}
            tone="soft"
            label={t('slides.ways.remove')}
            disabled={blocked}
            onPress={remove}
            className="ml-auto"
          />
        )}
      </ChipRow>
      {source && (
        <ActionRow
          role="link"
          icon="open-outline"
          label={t('slides.source')}
          value={siteOf(source)}
          onPress={() => openPage(source)}
        />
      )}
    </Card>
  );
}
