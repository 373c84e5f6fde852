import { t } from 'i18next';
import { isBuiltIn } from '#rules/agent';

export const abilityLabel = (ability) => (isBuiltIn(ability) ? t(`abilities.${ability}.name`) : ability);

export const fieldNames = (fields) => fields.map((field) => t(`fields.${field}`).toLocaleLowerCase()).join(', ');

export const categoryAndUses = ({ category, useCount }) =>
  `${t(`categories.${category}`)} · ${t('agent.uses', { count: useCount })}`;

const WORDS = {
  category: (value) => t(`categories.${value}`),
  visibility: (value) => t(`visibility.${value}.name`),
  abilities: (value) => value.map(abilityLabel).join(', '),
  starters: (value) => value.join('\n'),
};

/** A field's value as a person reads it. */
export const valueText = (field, value) => WORDS[field]?.(value) ?? value;
