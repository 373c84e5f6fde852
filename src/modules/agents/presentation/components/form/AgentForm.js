import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '#rules/agent';
import { Button, ChipChoice, ErrorNotice, Footer, ScrollBody, Section } from '@/shared/ui';
import { useDraftField } from '../../hooks/useDraft';
import { useSave } from '../../hooks/useSave';
import { VisibilityChoice } from '../VisibilityChoice';
import { AbilityPicker } from './AbilityPicker';
import { AvatarPicker } from './AvatarPicker';
import { ConflictSheet } from './ConflictSheet';
import { DraftField } from './DraftField';
import { FoldedFields } from './FoldedFields';

function CategoryField() {
  const { t } = useTranslation();
  const [category, setCategory] = useDraftField('category');
  const options = CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <Section label={t('fields.category')}>
      <ChipChoice label={t('fields.category')} options={options} value={category} onChange={setCategory} />
    </Section>
  );
}

function VisibilityField() {
  const { t } = useTranslation();
  const [visibility, setVisibility] = useDraftField('visibility');
  return (
    <Section label={t('fields.visibility')}>
      <VisibilityChoice value={visibility} onChange={setVisibility} />
    </Section>
  );
}

export function AgentForm({ isNew }) {
  const { t } = useTranslation();
  const { submit, stoppedAt, busy, error, clash, settleClash, closeClash } = useSave(isNew);
  return (
    <>
      <ScrollBody>
        <AvatarPicker />
        <DraftField field="name" stoppedAt={stoppedAt} autoCapitalize="words" autoComplete="off" />
        <DraftField field="role" stoppedAt={stoppedAt} improvable multiline className="max-h-72 min-h-32" />
        <CategoryField />
        <AbilityPicker stoppedAt={stoppedAt} />
        <DraftField field="opener" stoppedAt={stoppedAt} multiline className="max-h-40" />
        <VisibilityField />
        <FoldedFields stoppedAt={stoppedAt} />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={error} onRetry={submit} />
        <Button label={t(isNew ? 'builder.create' : 'builder.save')} busy={busy} onPress={submit} />
      </Footer>
      {clash && <ConflictSheet {...clash} onSettle={settleClash} onClose={closeClash} />}
    </>
  );
}
