import { useLoaded } from '../../hooks/useLoaded';
import { Text } from '../Text';

const NO_SOURCES = [];

const loadBlocks = () => import('./Blocks');

/** A model's Markdown. `[n]` opens the nth of `sources`. */
export function Markdown({ text, sources = NO_SOURCES }) {
  const blocks = useLoaded('markdown', loadBlocks);
  if (blocks) return <blocks.Document text={text} sources={sources} />;
  // The bare text holds the place, and shows only if the renderer cannot be fetched.
  return <Text className={blocks === null ? '' : 'opacity-0'}>{text}</Text>;
}
