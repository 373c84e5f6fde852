import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { Button, ErrorNotice, Sheet } from '@/shared/ui';

/** A sheet with one field and Save. `children(input)` gives the field, with the props that tie it to the form. */
export function FormSheet({ title, schema, values, onSave, onClose, children }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const saving = useAction(onSave, onClose);
  const submit = () => handleSubmit((checked) => saving.run(checked))();
  return (
    <Sheet title={title} onClose={onClose}>
      {children({ control, autoFocus: true, onSubmitEditing: submit })}
      <ErrorNotice error={saving.error} onRetry={submit} />
      <Button label={t('common.save')} busy={saving.busy} onPress={submit} />
    </Sheet>
  );
}
