import { useInfiniteQuery } from '@tanstack/react-query';
import { KEPT_OFFLINE, pagedBy } from '@/shared/lib/queryClient';
import { listPassages, PASSAGES_PER_PAGE } from '../../infrastructure/contents';

// A longer text would push other things out of the offline cache, and is dropped from memory on leaving it.
const MOST_KEPT_CHARS = 50_000;

/** The text of an analysed file, page by page. It never changes. */
export const usePassages = ({ id, charCount }, select) =>
  useInfiniteQuery({
    queryKey: ['passages', id],
    ...pagedBy(PASSAGES_PER_PAGE, (skip) => listPassages(id, skip)),
    ...(charCount <= MOST_KEPT_CHARS ? { meta: KEPT_OFFLINE } : { gcTime: 0 }),
    staleTime: Infinity,
    select,
  });

const subtitlesOf = ({ id, subtitles }) => subtitles.map((subtitle, index) => ({ ...subtitle, id: `${id}.${index}` }));
const asSubtitles = (data) => ({ ...data, pages: data.pages.map((page) => page.flatMap(subtitlesOf)) });

export const useSubtitles = (file) => usePassages(file, asSubtitles);
