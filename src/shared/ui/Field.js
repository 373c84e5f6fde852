import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useState } from 'react';
import { countChars } from '#rules/text';
import { colors, typeScale } from '../theme';
import { Section } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

// On iOS, a line height pushes the text of a one-line input off centre.
const { lineHeight, ...ONE_LINE } = typeScale.body;

/** The bare input. A multiline one grows with its text; `className` sets how far. */
export function Input({
  label,
  icon,
  end,
  invalid = false,
  frame = 'rounded-xl bg-field',
  className = '',
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const border = (invalid && 'border-red') || (focused && 'border-cyan') || 'border-edge';
  return (
    <View className={`flex-row items-center border ${frame} ${border} ${icon ? 'pl-3' : ''}`}>
      {icon && <Icon name={icon} tone="faint" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.faint}
        selectionColor={colors.cyan}
        keyboardAppearance="dark"
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...(props.multiline && Platform.OS === 'web' && { rows: 1 })}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[ONE_LINE, props.multiline && { lineHeight }]}
        className={`min-w-0 flex-1 px-3 py-2.5 text-ink web:outline-none ${props.multiline ? 'web:[field-sizing:content]' : 'min-h-12'} ${className}`}
      />
      {end}
    </View>
  );
}

export function Counter({ count, max }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" weight={count > max ? 'bold' : 'semibold'} tone={count > max ? 'red' : 'faint'}>
      {t('common.counter', { used: count, max })}
    </Text>
  );
}

/** What is wrong with a value. `problem` is a key under `problems`, and `limits` fills in its numbers. */
export function Problem({ problem, limits }) {
  const { t } = useTranslation();
  if (!problem) return null;
  return (
    <Text role="alert" variant="small" tone="blush">
      {t(`problems.${problem}`, limits)}
    </Text>
  );
}

/** A labelled input, with a live counter if `limits.max` is set. It never cuts text off. */
export function Field({ label, limits, problem, hint, children, ...input }) {
  return (
    <Section label={label} aside={limits?.max && <Counter count={countChars(input.value)} max={limits.max} />}>
      <Input {...input} label={label} invalid={Boolean(problem)} />
      <Problem problem={problem} limits={limits} />
      {hint && !problem && (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      )}
      {children}
    </Section>
  );
}
