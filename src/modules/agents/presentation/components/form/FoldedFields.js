import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Text } from '@/shared/ui';
import { firstInvalid } from '../../../domain/draft';
import { useDraftPart } from '../../hooks/useDraft';
import { DraftField } from './DraftField';
import { ListField } from './ListField';

export function FoldedFields({ stoppedAt }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // A problem is never folded out of sight.
  const hasProblem = useDraftPart(({ fields }) => Boolean(firstInvalid(fields, ['tagline', 'starters'])));
  if (hasProblem && !open) setOpen(true);
  return (
    <>
      <Card aria-expanded={open} onPress={() => setOpen(!open)} className="min-h-12 flex-row items-center gap-2 px-3">
        <Text variant="small" className="flex-1">
          {t('builder.folded')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="faint" />
      </Card>
      {open && <DraftField field="tagline" stoppedAt={stoppedAt} />}
      {open && <ListField field="starters" icon="chatbubble-outline" stoppedAt={stoppedAt} />}
    </>
  );
}
