// The fields that are picked from a list, and how typed words find their place in it.
import { BUILT_IN_ABILITIES, CATEGORIES } from '#rules/agent';

export const ABILITY_ICONS = {
  web_search: 'globe-outline',
  read_links: 'link-outline',
  draw: 'brush-outline',
  diagrams: 'git-network-outline',
};

const loosely = (words) =>
  words
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.!-]/g, '');

const named = (words, ids, labelOf) => ids.find((id) => [id, labelOf(id)].map(loosely).includes(loosely(words)));

export const categoryNamed = (words, t) => named(words, CATEGORIES, (id) => t(`categories.${id}`));

/** The built-in ability that some words name, or else the words themselves, as a skill. */
export const abilityNamed = (words, t) =>
  named(
    words,
    BUILT_IN_ABILITIES.map(({ id }) => id),
    (id) => t(`abilities.${id}.name`),
  ) ?? words;

export const toggled = (list, item) => (list.includes(item) ? list.filter((each) => each !== item) : [...list, item]);
