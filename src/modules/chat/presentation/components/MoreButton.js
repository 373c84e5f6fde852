import { IconButton } from '@/shared/ui';

/** Opens the menu that a long press does, for whoever cannot make one or does not know to. */
export function MoreButton(props) {
  return <IconButton icon="ellipsis-horizontal" size={18} tone="faint" {...props} />;
}
