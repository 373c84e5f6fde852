import { useTranslation } from 'react-i18next';
import { Absent } from '@/shared/ui/Absent';
import { Card, ErrorNotice, Screen, ScrollBody, Section, Tag, Text } from '@/shared/ui';
import { DrawingProgress } from '../components/DrawingProgress';
import { PictureGrid } from '../components/PictureGrid';
import { useDrawing } from '../hooks/useDrawing';

export function DrawingScreen({ route }) {
  const { t } = useTranslation();
  const { query, drawing, job, retry } = useDrawing(route.params.drawingId);
  return (
    <Screen title={t('drawing.title')}>
      {drawing ? (
        <ScrollBody>
          <ErrorNotice error={query.error} onRetry={query.refetch} />
          <DrawingProgress drawing={drawing} job={job} onRetry={retry} />
          <PictureGrid drawing={drawing} />
          <Card>
            <Section label={t('drawing.prompt')} aside={<Tag label={drawing.ratio} />}>
              <Text selectable>{drawing.prompt}</Text>
            </Section>
          </Card>
        </ScrollBody>
      ) : (
        <Absent query={query} />
      )}
    </Screen>
  );
}
