import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AGENT_LIMITS, tidyList } from '#rules/agent';
import { countChars } from '#rules/text';
import { Counter, Icon, IconButton, Input, Problem, Section, Text, Touch } from '@/shared/ui';
import { problemOf } from '../../../domain/draft';
import { useDraftField } from '../../hooks/useDraft';
import { useFocusWhen } from '../../hooks/useFocusWhen';

// Marks a row whose text spells a fixed item, such as "draw" on the way to "drawing tips". Saving trims it off.
const STILL_A_ROW = '\n';

function Row({ field, number, value, stoppedAt, onRemove, ...input }) {
  const { t } = useTranslation();
  const limits = AGENT_LIMITS[field];
  const label = t(`builder.lists.${field}.row`, { number });
  const problem = problemOf(field, tidyList([value]));
  const ref = useFocusWhen(problem && stoppedAt?.field === field && stoppedAt);
  const end = (
    <>
      <Counter count={countChars(value.trim())} max={limits.max} />
      <IconButton icon="close" size={20} tone="faint" label={t('builder.removeRow', { label })} onPress={onRemove} />
    </>
  );
  return (
    <>
      <Input
        {...input}
        ref={ref}
        label={label}
        placeholder={t(`builder.examples.${field}`)}
        value={value}
        invalid={Boolean(problem)}
        end={end}
      />
      <Problem problem={problem} limits={limits} />
    </>
  );
}

/**
 * A list field as rows to type in. Items that are `isFixed` have their controls in `children` instead.
 * `finish(text)` gives the item that a row becomes when the person leaves it.
 */
export function ListField({ field, icon, stoppedAt, isFixed, finish, children }) {
  const { t } = useTranslation();
  const [items, setItems] = useDraftField(field);
  const [adding, setAdding] = useState(false);
  const limits = AGENT_LIMITS[field];
  const count = tidyList(items).length;
  const rows = [...items.entries()].filter(([, item]) => !isFixed?.(item));
  const replace = (place, ...by) => setItems([...items.slice(0, place), ...by, ...items.slice(place + 1)]);

  function add() {
    setAdding(true);
    setItems([...items, '']);
  }

  return (
    <Section label={t(`fields.${field}`)} aside={<Counter count={count} max={limits.most} />}>
      {children}
      {rows.map(([place, item], index) => (
        <Row
          key={index}
          field={field}
          icon={icon}
          number={index + 1}
          stoppedAt={stoppedAt}
          autoFocus={adding && item === ''}
          value={item.endsWith(STILL_A_ROW) ? item.slice(0, -1) : item}
          onChangeText={(text) => replace(place, isFixed?.(text) ? text + STILL_A_ROW : text)}
          onBlur={() => finish && finish(item) !== item && replace(place, finish(item))}
          onRemove={() => replace(place)}
        />
      ))}
      <Problem problem={count > limits.most && 'too_many'} limits={limits} />
      {items.length < limits.most && (
        <Touch
          onPress={add}
          className="min-h-12 flex-row items-center gap-2 rounded-xl border border-dashed border-cyan/50 px-3"
        >
          <Icon name="add" tone="cyan" />
          <Text variant="small" weight="semibold" tone="cyan" className="flex-1">
            {t(`builder.lists.${field}.add`)}
          </Text>
        </Touch>
      )}
    </Section>
  );
}
