import { accents } from '../theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touch } from './Touch';

const KINDS = {
  main: { look: 'border-cyan bg-cyan', ink: 'deep' },
  quiet: { look: accents.plain.rest, ink: 'ink' },
  danger: { look: accents.red.rest, ink: 'blush' },
  link: { look: 'border-transparent', ink: 'cyan' },
};

export function Button({
  label,
  icon,
  kind = 'main',
  small = false,
  busy = false,
  disabled,
  onPress,
  className = '',
  ...props
}) {
  const { look, ink } = KINDS[kind];
  const size = small ? 'min-h-11 px-3' : 'min-h-[52px] px-5';
  return (
    <Touch
      aria-label={label}
      {...props}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full border py-2 ${size} ${look} ${className}`}
    >
      {busy ? <Spinner tone={ink} /> : icon && <Icon name={icon} size={small ? 16 : 20} tone={ink} />}
      <Text variant={small ? 'small' : 'body'} weight="semibold" tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({ icon, label, tone = 'ink', size = 24, className = '', ...props }) {
  return (
    <Touch {...props} aria-label={label} className={`h-11 w-11 items-center justify-center rounded-full ${className}`}>
      <Icon name={icon} size={size} tone={tone} />
    </Touch>
  );
}
