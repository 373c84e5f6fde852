import * as z from 'zod';
import { boundedText } from './text.js';

export const CATEGORIES = ['creation', 'image', 'study', 'research', 'life', 'roleplay'];
export const VISIBILITIES = ['private', 'shared', 'public'];

/** The database holds the same limits as check constraints. */
export const AGENT_LIMITS = {
  name: { min: 2, max: 30 },
  role: { min: 10, max: 2000 },
  abilities: { min: 1, max: 60, most: 10 },
  opener: { max: 500 },
  tagline: { max: 120 },
  starters: { min: 1, max: 120, most: 4 },
};

/** Abilities that give the model a tool, and the outside server that each needs. Any other ability is a skill. */
export const BUILT_IN_ABILITIES = [
  { id: 'web_search', service: 'search' },
  { id: 'read_links' },
  { id: 'draw', service: 'image' },
  { id: 'diagrams' },
];

export const isBuiltIn = (ability) => BUILT_IN_ABILITIES.some(({ id }) => id === ability);

const boundedList = (limits) => z.array(boundedText(limits)).max(limits.most, 'too_many');

/** All that describes an agent in words: the fields that the guide may write and that a trial needs. */
export const agentText = z.object({
  name: boundedText(AGENT_LIMITS.name),
  tagline: boundedText(AGENT_LIMITS.tagline),
  category: z.enum(CATEGORIES),
  abilities: boundedList(AGENT_LIMITS.abilities),
  role: boundedText(AGENT_LIMITS.role),
  opener: boundedText(AGENT_LIMITS.opener),
  starters: boundedList(AGENT_LIMITS.starters),
});

export const TEXT_FIELDS = Object.keys(agentText.shape);

export const BLANK_TEXT = {
  name: '',
  tagline: '',
  category: 'life',
  abilities: [],
  role: '',
  opener: '',
  starters: [],
};

export const sameValue = (a, b) => a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** A list without blank or repeated items. */
export const tidyList = (items) => [...new Set(items.map((item) => item.trim()).filter(Boolean))];

export const pickFields = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field]]));

/** The longest text that the guide is asked to work on, such as a pasted role to shorten. */
export const GUIDE_TEXT_MAX = 50000;
export const GUIDE_HISTORY_MOST = 20;
export const AVATARS_PER_REQUEST = 40;
export const REWORDABLE_FIELDS = ['name', 'role', 'opener', 'tagline'];
export const TRIAL_FIELDS = ['name', 'role', 'abilities', 'opener'];
export const PORTRAIT_FIELDS = ['name', 'role', 'tagline'];

export const agentTextOf = (fields) => z.object(pickFields(agentText.shape, fields));
