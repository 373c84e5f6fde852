import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accents, colors } from '../theme';
import { Text } from './Text';

const BRANCH_ACCENTS = ['violet', 'mint', 'amber', 'cyan'];

function Branch({ node, accent, depth, last }) {
  const { rest, ink } = accents[accent];
  const line = { borderColor: colors[ink] };
  return (
    <View role="listitem" className="ml-3 pl-4 pt-2">
      {!last && <View className="absolute inset-y-0 left-0 border-l border-edge" />}
      <View className="absolute left-0 top-0 h-6 w-4 rounded-bl-xl border-b border-l" style={line} />
      <View
        className={`max-w-full self-start rounded-lg border px-2.5 py-1.5 ${depth === 1 ? rest : accents.plain.rest}`}
      >
        <Text variant="small" weight={depth === 1 ? 'semibold' : 'regular'} tone={depth === 1 ? ink : 'ink'}>
          {node.label}
        </Text>
      </View>
      <Branches nodes={node.children} accent={accent} depth={depth + 1} />
    </View>
  );
}

function Branches({ nodes, accent, depth }) {
  if (!nodes?.length) return null;
  return (
    <View role="list">
      {nodes.map((node, index) => (
        <Branch
          key={index}
          node={node}
          accent={accent ?? BRANCH_ACCENTS[index % BRANCH_ACCENTS.length]}
          depth={depth}
          last={index === nodes.length - 1}
        />
      ))}
    </View>
  );
}

/** A `{label, children}` tree. It branches downwards, so that it fits a phone at any text size. */
export function MindMap({ root }) {
  const { t } = useTranslation();
  return (
    <View role="figure" aria-label={t('common.mindMap')}>
      <View className={`max-w-full self-start rounded-xl border px-3 py-2 ${accents.cyan.chosen}`}>
        <Text weight="bold" tone="cyan">
          {root.label}
        </Text>
      </View>
      <Branches nodes={root.children} depth={1} />
    </View>
  );
}
