import { useTranslation } from 'react-i18next';
import { TITLE_LIMITS } from '#rules/chat';
import { Button, Confirm, ErrorNotice, Field, Menu, Sheet } from '@/shared/ui';
import { useDeleteThread, useRename } from '../hooks/useThreadActions';

function RenameSheet({ thread, onClose }) {
  const { t } = useTranslation();
  const { title, setTitle, problem, saving, save } = useRename(thread, onClose);
  return (
    <Sheet title={t('chat.rename')} onClose={onClose}>
      <Field
        autoFocus
        selectTextOnFocus
        label={t('chat.title')}
        limits={TITLE_LIMITS}
        value={title}
        problem={problem}
        onChangeText={setTitle}
        onSubmitEditing={save}
      />
      <ErrorNotice error={saving.error} onRetry={save} />
      <Button label={t('common.save')} busy={saving.busy} onPress={save} />
    </Sheet>
  );
}

/** Rename and Delete, for the thread that a `useMenuFor` was opened with. */
export function ThreadMenu({ menu: { subject: thread, step, goTo, close }, onDeleted }) {
  const { t } = useTranslation();
  const remove = useDeleteThread(thread.id);
  return (
    <>
      <Menu
        title={thread.title}
        visible={step === 'menu'}
        onClose={close}
        actions={[
          { icon: 'pencil-outline', label: t('chat.rename'), onPress: () => goTo('rename') },
          { icon: 'trash-outline', label: t('common.delete'), danger: true, onPress: () => goTo('delete') },
        ]}
      />
      {step === 'rename' && <RenameSheet thread={thread} onClose={close} />}
      {step === 'delete' && (
        <Confirm
          title={t('chat.deleteTitle')}
          text={t('chat.deleteText')}
          label={t('chat.deleteConfirm')}
          onConfirm={remove}
          onDone={onDeleted}
          onClose={close}
        />
      )}
    </>
  );
}
