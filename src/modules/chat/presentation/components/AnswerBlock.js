import { useTranslation } from 'react-i18next';
import { Card, MindMap, Section } from '@/shared/ui';
import { ToolFailure } from './AnswerStatus';
import { Chart } from './Chart';
import { Outline } from './Outline';
import { Picture } from './Picture';

export const DRAWING_SIZE = { width: '88%' };

export function AnswerBlock({ block }) {
  const { t } = useTranslation();
  switch (block.type) {
    case 'outline':
      return <Outline sections={block.sections} />;
    case 'chart':
      return <Chart chart={block} />;
    case 'mindmap':
      return (
        <Card>
          <Section label={t('common.mindMap')}>
            <MindMap root={block.root} />
          </Section>
        </Card>
      );
    case 'picture':
      return <Picture uri={block.uri} label={t('chat.picture')} style={DRAWING_SIZE} />;
    case 'tool_failure':
      return <ToolFailure {...block} />;
    default:
      return null;
  }
}
