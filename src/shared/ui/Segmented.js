import { View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

/** A switch between views, or with `choice` between values. Each option is `{value, label, hint?}`. */
export function Segmented({ label, options, value, onChange, choice = false }) {
  return (
    <View
      role={choice ? 'radiogroup' : 'tablist'}
      aria-label={label}
      className="flex-row rounded-xl border border-white/10 bg-card p-1"
    >
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touch
            key={option.value}
            {...(choice ? { role: 'radio', 'aria-checked': active } : { role: 'tab', 'aria-selected': active })}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-lg border p-1 ${active ? 'border-cyan/50 bg-cyan/20' : 'border-transparent'}`}
          >
            <Text variant="small" weight="semibold" tone={active ? 'cyan' : 'soft'} className="text-center">
              {option.label}
            </Text>
            {option.hint && (
              <Text variant="caption" tone={active ? 'soft' : 'faint'} className="text-center">
                {option.hint}
              </Text>
            )}
          </Touch>
        );
      })}
    </View>
  );
}
