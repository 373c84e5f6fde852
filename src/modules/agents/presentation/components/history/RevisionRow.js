import { useTranslation } from 'react-i18next';
import { exactWhen } from '@/shared/lib/dates';
import { ListRow } from '@/shared/ui';
import { changesBetween } from '../../../domain/draft';
import { fieldNames } from '../../labels';
import { OwnAvatar } from '../OwnAvatar';

export function RevisionRow({ revision: { revision, savedAt, fields }, previous, isCurrent, onPress }) {
  const { t } = useTranslation();
  const changed = previous && changesBetween(previous.fields, fields).map(({ field }) => field);
  return (
    <ListRow
      start={<OwnAvatar fields={fields} />}
      title={t(isCurrent ? 'history.current' : 'history.version', { revision })}
      text={changed ? t('guide.changed', { fields: fieldNames(changed) }) : fields.name}
      note={exactWhen(savedAt)}
      onPress={onPress}
    />
  );
}
