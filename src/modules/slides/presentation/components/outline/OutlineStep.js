import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { DECK_LIMITS } from '#rules/deck';
import { Button, Counter, ErrorNotice, Notice, Section, Text, Touch } from '@/shared/ui';
import { needsMending, toSaved } from '../../../domain/outline';
import { useOutline } from '../../hooks/useOutline';
import { StepFooter } from '../Steps';
import { ReorderList } from './ReorderList';
import { SlideSheet } from './SlideSheet';

function SlideSummary({ slide, name, onOpen }) {
  const { t } = useTranslation();
  const title = slide.title.trim() || t('slides.untitled');
  return (
    <Touch
      aria-label={t('slides.edit', { name, title })}
      onPress={() => onOpen(slide.id)}
      className="flex-1 justify-center py-2"
    >
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      {toSaved(slide).bullets.map((bullet, index) => (
        <Text key={index} variant="small" tone="soft" numberOfLines={1}>
          {`• ${bullet}`}
        </Text>
      ))}
      {needsMending(slide) && (
        <Text variant="small" tone="blush">
          {t('slides.needsMending')}
        </Text>
      )}
    </Touch>
  );
}

export function OutlineStep({ deck, goTo }) {
  const { t } = useTranslation();
  const outline = useOutline(deck, goTo);
  const { slides, saving, undoRemoval } = outline;
  // The list scrolls this view while a slide is dragged near its edge.
  const scroller = useAnimatedRef();
  return (
    <>
      <Animated.ScrollView ref={scroller} contentContainerStyle={{ gap: 12, padding: 16 }}>
        <Section label={t('slides.outlineHint')} aside={<Counter count={slides.length} max={DECK_LIMITS.pages.max} />}>
          <ReorderList
            items={slides}
            onChange={outline.setSlides}
            nameOf={(number) => t('slides.slide', { number })}
            renderItem={(slide, name) => <SlideSummary slide={slide} name={name} onOpen={outline.open} />}
            scrollableRef={scroller}
          />
        </Section>
        <Button kind="quiet" icon="add" label={t('slides.addSlide')} disabled={!outline.mayAdd} onPress={outline.add} />
      </Animated.ScrollView>
      <StepFooter label={t('slides.next')} busy={saving.busy} onPress={outline.finish}>
        {undoRemoval && (
          <Notice text={t('slides.deleted')} action={{ label: t('slides.undo'), onPress: undoRemoval }} />
        )}
        <ErrorNotice error={saving.error} onRetry={outline.finish} />
      </StepFooter>
      {outline.opened && <SlideSheet outline={outline} />}
    </>
  );
}
