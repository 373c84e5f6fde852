import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SLIDE } from '#rules/slideTemplates';
import { IconButton, Text } from '@/shared/ui';
import { SlideView } from '../SlideView';
import { Pager } from './Pager';

export function SlidePager({ deck, page, onPage }) {
  const { t } = useTranslation();
  const pager = useRef(null);
  const total = deck.slides.length;
  // Only the slides that a swipe can reach are drawn, so only their pictures are fetched.
  const pages = deck.slides.map(
    (slide, index) => Math.abs(index - page) <= 1 && <SlideView key={slide.id} deck={deck} index={index} />,
  );
  return (
    <View className="gap-1">
      <View style={{ aspectRatio: SLIDE.width / SLIDE.height }}>
        <Pager ref={pager} pages={pages} onPage={onPage} />
      </View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={t('slides.previousSlide')}
          disabled={page === 0}
          onPress={() => pager.current.turnTo(page - 1)}
        />
        <Text aria-live="polite" variant="small" tone="soft">
          {t('slides.page', { number: page + 1, total })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('slides.nextSlide')}
          disabled={page === total - 1}
          onPress={() => pager.current.turnTo(page + 1)}
        />
      </View>
    </View>
  );
}
