import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { awaitingPictures } from '#rules/deck';
import { useMissingServices } from '@/shared/hooks/useMissingServices';
import { ErrorNotice, JobStatus, Notice, ScrollBody } from '@/shared/ui';
import { renderDeck } from '../../../infrastructure/deckRepository';
import { useDeckChange } from '../../hooks/useDeck';
import { StepFooter } from '../Steps';
import { ExportSheet } from './ExportSheet';
import { PicturePanel } from './PicturePanel';
import { SlidePager } from './SlidePager';

/** How the search for the deck's pictures is going, or what it left undone. */
function Rendering({ deck }) {
  const { t } = useTranslation();
  const isMissing = useMissingServices();
  const rendering = useDeckChange(deck.id, renderDeck);
  const retry = () => rendering.run(deck.templateId);
  const count = awaitingPictures(deck).length;

  if (rendering.error) return <ErrorNotice error={rendering.error} onRetry={retry} />;
  if (deck.status !== 'ready') return <JobStatus job={deck} label={t('slides.rendering')} onRetry={retry} />;
  if (count === 0 || (isMissing('search') && isMissing('image'))) return null;
  const action = { label: t('common.retry'), busy: rendering.busy, onPress: retry };
  return <Notice accent="amber" icon="image-outline" text={t('slides.unpictured', { count })} action={action} />;
}

export function PreviewStep({ deck, goTo }) {
  const { t } = useTranslation();
  const [turnedTo, setPage] = useState(0);
  const [exporting, setExporting] = useState(false);
  // Another device may have shortened the deck.
  const page = Math.min(turnedTo, deck.slides.length - 1);
  const ready = deck.status === 'ready';
  const toTemplates = () => goTo('template');
  return (
    <>
      <ScrollBody>
        <SlidePager deck={deck} page={page} onPage={setPage} />
        <Rendering deck={deck} />
        {ready && <PicturePanel deck={deck} slide={deck.slides[page]} />}
      </ScrollBody>
      <StepFooter
        label={t('slides.export')}
        icon="download-outline"
        disabled={!ready}
        onPress={() => setExporting(true)}
        onPrevious={toTemplates}
      />
      {exporting && <ExportSheet deck={deck} onClose={() => setExporting(false)} />}
    </>
  );
}
