import { Image } from 'expo-image';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/shared/errors/errorText';
import { Card, MindMap, Notice, Spinner } from '@/shared/ui';

const Chart = lazy(() => import('./Chart'));

export function AnswerBlock({ block }) {
  const { t } = useTranslation();
  switch (block.type) {
    case 'chart':
      return (
        <Card>
          <Suspense fallback={<Spinner />}>
            <Chart chart={block} />
          </Suspense>
        </Card>
      );
    case 'mindmap':
      return (
        <Card>
          <MindMap root={block.root} />
        </Card>
      );
    case 'picture':
      return (
        <Image
          source={{ uri: block.uri }}
          accessibilityLabel={t('chat.picture')}
          contentFit="contain"
          style={{ width: '88%', aspectRatio: 1, borderRadius: 12 }}
        />
      );
    case 'tool_failure':
      return (
        <Notice
          accent="amber"
          icon="warning-outline"
          text={t('chat.toolFailed', { ability: t(`abilities.${block.ability}.name`), reason: errorText(block.code) })}
        />
      );
    default:
      return null;
  }
}
