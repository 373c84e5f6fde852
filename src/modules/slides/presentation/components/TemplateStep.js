import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '@/shared/hooks/useOnline';
import { accents } from '@/shared/theme';
import { ErrorNotice, Icon, ScrollBody, Text, Touch } from '@/shared/ui';
import { templatesFor } from '../../domain/steps';
import { renderDeck } from '../../infrastructure/deckRepository';
import { useDeckChange, useDeckDraft } from '../hooks/useDeck';
import { SlideView } from './SlideView';
import { StepFooter } from './Steps';

function TemplateTile({ deck, id, suggested, chosen, onPress }) {
  const { t } = useTranslation();
  const name = t(`slides.templates.${id}`);
  const suggestion = suggested && t('slides.suggested', { occasion: t(`slides.occasions.${deck.occasion}`) });
  const dressed = { ...deck, templateId: id };
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      aria-label={[name, suggestion].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`gap-2 rounded-xl border p-2 ${chosen ? accents.cyan.chosen : accents.plain.rest}`}
    >
      <View className="flex-row gap-2">
        {[0, 1].map((index) => (
          <View key={index} className="flex-1">
            <SlideView deck={dressed} index={index} />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 px-1">
        {chosen && <Icon name="checkmark-circle" tone="cyan" />}
        <Text weight="semibold" className="grow">
          {name}
        </Text>
        {suggestion && (
          <Text variant="caption" tone="lilac">
            {suggestion}
          </Text>
        )}
      </View>
    </Touch>
  );
}

export function TemplateStep({ deck, goTo }) {
  const { t } = useTranslation();
  const online = useOnline();
  const templates = templatesFor(deck.occasion);
  const [chosen, choose] = useDeckDraft(deck.id, 'template', deck.templateId ?? templates[0].id);
  const rendering = useDeckChange(deck.id, renderDeck, () => {
    choose(undefined);
    goTo(undefined);
  });
  // Offline, a deck that was made in this template can still be looked at.
  const finish = () => (online ? rendering.run(chosen) : goTo(undefined));
  const toOutline = () => goTo('outline');
  return (
    <>
      <ScrollBody>
        <View role="radiogroup" aria-label={t('slides.steps.template')} className="gap-3">
          {templates.map(({ id, suggested }) => (
            <TemplateTile
              key={id}
              deck={deck}
              id={id}
              suggested={suggested}
              chosen={id === chosen}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      </ScrollBody>
      <StepFooter
        label={t('slides.make')}
        icon="sparkles"
        busy={rendering.busy}
        disabled={!online && chosen !== deck.templateId}
        onPress={finish}
        onPrevious={toOutline}
      >
        <ErrorNotice error={rendering.error} onRetry={finish} />
      </StepFooter>
    </>
  );
}
