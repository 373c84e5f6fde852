import { ScrollView, View } from 'react-native';
import { accents } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touch } from './Touch';

/** A small action. With `selected` (true or false) it is a checkbox, or whichever `role` is given. */
export function Chip({ label, icon, accent = 'plain', selected, busy = false, onPress, ...props }) {
  const { look, ink } = selected
    ? { look: accents.cyan.chosen, ink: 'cyan' }
    : { look: accents[accent].rest, ink: accents[accent].ink };
  const mark = selected ? 'checkmark' : icon;
  return (
    <Touch
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      {...props}
      aria-checked={selected}
      onPress={busy ? undefined : onPress}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-3xl border px-4 py-2 ${look}`}
    >
      {busy ? <Spinner tone={ink} /> : mark && <Icon name={mark} size={16} tone={ink} />}
      <Text variant="small" weight="semibold" tone={ink} className="shrink">
        {label}
      </Text>
    </Touch>
  );
}

export function ChipRow(props) {
  return <View {...props} className="flex-row flex-wrap gap-2" />;
}

/** A row that scrolls sideways, from one edge of the screen to the other. */
export function Rail({ children, ...props }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
    >
      <View {...props} className="flex-row gap-2 px-4">
        {children}
      </View>
    </ScrollView>
  );
}

/** One choice among `options` of `{value, label}`. With `rail` they scroll sideways instead of wrapping. */
export function ChipChoice({ label, options, value, onChange, rail = false }) {
  const Row = rail ? Rail : ChipRow;
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
