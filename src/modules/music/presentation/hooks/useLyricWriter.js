import { useState } from 'react';
import { useAction } from '@/shared/hooks/useAction';
import { replaceLyrics, rewriteSection } from '../../domain/draft';
import { askForLyrics } from '../../infrastructure/songRepository';

/** Has the AI write the section with a `key`, or without one the whole song. `preview` is what it has written so far. */
export function useLyricWriter({ title, templateId, style, lyrics }, change) {
  const [progress, setProgress] = useState({});

  const writing = useAction(async (key) => {
    const show = (preview) => setProgress({ key, preview });
    const ask = (more) => askForLyrics({ title, templateId, style, ...more }, show);
    show('');
    if (!key) return change(replaceLyrics((await ask()).lyrics));
    const { text } = await ask({ lyrics, index: lyrics.findIndex((part) => part.key === key) });
    return change(rewriteSection(key, text));
  });

  return { ...writing, ...progress };
}
