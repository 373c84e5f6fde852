import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

/** A card in a list: `start` (an avatar or tile), up to three lines, and `end`, a control of its own or a chevron. */
export function ListRow({ start, title, text, note, end, ...touch }) {
  return (
    <Card className="flex-row items-center">
      <Touch {...touch} className="min-h-14 flex-1 flex-row items-center gap-3 p-3">
        {start}
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={text || note ? 1 : 3}>
            {title}
          </Text>
          {Boolean(text) && (
            <Text variant="small" tone="soft" numberOfLines={1}>
              {text}
            </Text>
          )}
          {Boolean(note) && (
            <Text variant="caption" tone="faint">
              {note}
            </Text>
          )}
        </View>
        {!end && <Icon name="chevron-forward" size={18} tone="faint" />}
      </Touch>
      {end && <View className="flex-row items-center pr-1">{end}</View>}
    </Card>
  );
}

/** A line of a settings card or menu. */
export function ActionRow({ icon, label, value, danger = false, leads = false, ...touch }) {
  const tone = danger ? 'blush' : 'ink';
  return (
    <Touch {...touch} className="min-h-12 flex-row items-center gap-3 py-2">
      {icon && <Icon name={icon} tone={tone} />}
      <Text tone={tone} className="flex-1">
        {label}
      </Text>
      {Boolean(value) && (
        <Text variant="small" tone="faint" numberOfLines={1} className="max-w-[50%]">
          {value}
        </Text>
      )}
      {leads && <Icon name="chevron-forward" size={18} tone="faint" />}
    </Touch>
  );
}

/** A card of ActionRows with a hairline between them. */
export function ActionCard({ children }) {
  return (
    <Card className="px-3">
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-white/10' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
}
