import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks once before something that cannot be undone, runs `onConfirm`, and stays open with the error if it fails. */
export function Confirm({ title, text, label, onConfirm, onDone, onClose }) {
  const { t } = useTranslation();
  const action = useAction(onConfirm, () => {
    onClose();
    onDone?.();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="soft">{text}</Text>
      <ErrorNotice error={action.error} onRetry={action.retry} />
      <Button kind="danger" label={label} busy={action.busy} onPress={action.run} />
      <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
