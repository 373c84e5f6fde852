import { deckText, sceneOf } from '#rules/deck';
import { problemWith } from '#rules/text';
import { useSignedImage } from '@/shared/hooks/useSignedImage';
import { changePicture, deckFileUrl } from '../../infrastructure/deckRepository';
import { useDeckChange, useDeckDraft } from './useDeck';

export const usePictureSource = (key) => useSignedImage(key, () => deckFileUrl(key));

/** Swapping one slide's picture, by a description that is kept as it is typed. */
export function usePictureSwap(deck, slide) {
  const [scene, setScene] = useDeckDraft(deck.id, `scene:${slide.id}`, sceneOf(slide));
  const swapping = useDeckChange(deck.id, changePicture);
  return {
    scene,
    setScene,
    problem: problemWith(deckText.scene, scene),
    swapping,
    swap: (way) => swapping.run({ slideId: slide.id, way, scene }),
  };
}
