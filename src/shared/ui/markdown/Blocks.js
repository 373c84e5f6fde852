import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { CodeBlock } from './CodeBlock';
import { Formula } from './Formula';
import { Inline, SourcesContext } from './Inline';
import { blocksOf } from './parse';
import { Table } from './Table';

const UNSEEN = ['space', 'def', 'checkbox'];

function markerOf(list, item, index) {
  if (item.task) return item.checked ? '☑' : '☐';
  return list.ordered ? `${Number(list.start) + index}.` : '•';
}

function List({ token }) {
  return (
    <View role="list" className="gap-1">
      {token.items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text tone="soft">{markerOf(token, item, index)}</Text>
          <View className="shrink gap-1">
            <Blocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function BlockOf({ token }) {
  switch (token.type) {
    case 'heading':
      return (
        <Text role="heading" aria-level={token.depth + 1} variant={token.depth < 3 ? 'bar' : 'body'} weight="bold">
          <Inline tokens={token.tokens} />
        </Text>
      );
    case 'code':
      return <CodeBlock code={token.text} language={token.lang} />;
    case 'formula':
      return (
        <Text className="py-1 text-center">
          <Formula tex={token.tex} />
        </Text>
      );
    case 'list':
      return <List token={token} />;
    case 'table':
      return <Table token={token} />;
    case 'blockquote':
      return (
        <View className="gap-2 border-l-2 border-edge pl-3">
          <Blocks tokens={token.tokens} />
        </View>
      );
    case 'hr':
      return <View className="my-1 border-t border-white/10" />;
    // HTML comes here too, and stays text.
    default:
      return <Text>{token.tokens ? <Inline tokens={token.tokens} /> : token.raw.trim()}</Text>;
  }
}

// While an answer streams, only its last block changes.
const Block = memo(BlockOf, (before, after) => before.token.raw === after.token.raw);

function Blocks({ tokens }) {
  return tokens.filter(({ type }) => !UNSEEN.includes(type)).map((token, index) => <Block key={index} token={token} />);
}

export function Document({ text, sources }) {
  return (
    <SourcesContext value={sources}>
      <View className="gap-2">
        <Blocks tokens={blocksOf(text)} />
      </View>
    </SourcesContext>
  );
}
