import { useState } from 'react';
import { DECK_LIMITS } from '#rules/deck';
import { newId } from '@/shared/lib/ids';
import { changed, needsMending, toEditable, toSaved, without } from '../../domain/outline';
import { saveOutline } from '../../infrastructure/deckRepository';
import { useDeckChange, useDeckDraft } from './useDeck';

/** The outline being edited. Edits stay on the device, online or not, until `finish` has saved them. */
export function useOutline(deck, goTo) {
  const [edits, setEdits] = useDeckDraft(deck.id, 'outline');
  const [openId, open] = useState();
  const [beforeRemoval, setBeforeRemoval] = useState();
  const slides = edits ?? toEditable(deck.slides);

  const saving = useDeckChange(deck.id, saveOutline, () => {
    setEdits(undefined);
    goTo('template');
  });

  function setSlides(next) {
    setEdits(next);
    setBeforeRemoval(undefined);
    // A save that is under way lacks this edit, so it must not close the editor. Nor may another device's progress.
    saving.reset();
    goTo('outline');
  }

  return {
    slides,
    setSlides,
    saving,
    opened: slides.find(({ id }) => id === openId),
    open,
    mayAdd: slides.length < DECK_LIMITS.pages.max,
    mayRemove: slides.length > DECK_LIMITS.pages.min,
    change: (fields) => setSlides(changed(slides, openId, fields)),
    undoRemoval: beforeRemoval && (() => setSlides(beforeRemoval)),

    add() {
      const id = newId();
      setSlides([...slides, { id, title: '', bullets: [], scene: '' }]);
      open(id);
    },

    remove() {
      setSlides(without(slides, openId));
      setBeforeRemoval(slides);
      open(undefined);
    },

    finish() {
      const unfinished = slides.find(needsMending);
      if (unfinished) open(unfinished.id);
      else if (edits) saving.run(slides.map(toSaved));
      else goTo('template');
    },
  };
}
