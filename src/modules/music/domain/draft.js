// The Studio's draft. Each edit is a function from a draft to the fields that change.
import { lyricChars, SONG_THEMES } from '#rules/song';
import { newId } from '@/shared/lib/ids';

export const BLANK_DRAFT = {
  title: '',
  templateId: null,
  style: 'pop',
  lyrics: [{ key: 'first', section: 'verse', text: '' }],
};

const keyed = (part) => ({ key: newId(), ...part });

const withSection = (lyrics, key, fields) => lyrics.map((part) => (part.key === key ? { ...part, ...fields } : part));

/** Words that go in one stroke are kept as `previous`, to be brought back. */
const replacing = (draft, lyrics) => ({
  lyrics,
  previous: lyricChars(draft.lyrics) > 0 ? draft.lyrics : draft.previous,
});

export const setFields = (fields) => () => fields;

export const chooseTheme = (templateId) => (draft) => ({
  templateId,
  style: SONG_THEMES[templateId]?.style ?? draft.style,
});

export const addSection = (section) => (draft) => ({ lyrics: [...draft.lyrics, keyed({ section, text: '' })] });

export const editSection = (key, fields) => (draft) => ({ lyrics: withSection(draft.lyrics, key, fields) });

export const rewriteSection = (key, text) => (draft) => replacing(draft, withSection(draft.lyrics, key, { text }));

export const removeSection = (key) => (draft) =>
  replacing(
    draft,
    draft.lyrics.filter((part) => part.key !== key),
  );

export const replaceLyrics = (lyrics) => (draft) => replacing(draft, lyrics.map(keyed));

export const bringBackPrevious = ({ previous, ...draft }) => replacing(draft, previous);
