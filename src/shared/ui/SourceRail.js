import { View } from 'react-native';
import { siteOf } from '#rules/links';
import { openPage } from '../lib/links';
import { Card } from './Card';
import { Rail } from './Chip';
import { Tag } from './Tag';
import { Text } from './Text';

/** Numbered cards for an answer's sources. */
export function SourceRail({ sources }) {
  return (
    <Rail>
      {sources.map(({ title, url }, index) => (
        <Card key={url} role="link" onPress={() => openPage(url)} className="w-52 justify-between gap-1.5 p-3">
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Tag accent="cyan" label={index + 1} />
            <Text variant="caption" tone="faint" numberOfLines={1} className="flex-1">
              {siteOf(url)}
            </Text>
          </View>
        </Card>
      ))}
    </Rail>
  );
}
