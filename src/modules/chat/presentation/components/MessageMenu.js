import { useTranslation } from 'react-i18next';
import { copyText } from '@/shared/lib/shareText';
import { Confirm, Menu } from '@/shared/ui';

/** Copy, Regenerate and Delete, for a `useMenuFor` opened with a `message` and its turn's `question`. */
export function MessageMenu({ menu: { subject, step, goTo, close }, turns: { busy, askAgain, remove }, closed }) {
  const { t } = useTranslation();
  const { message, question } = subject;
  const canAsk = Boolean(question) && !busy && !closed;
  return (
    <>
      <Menu
        title={t(message === question ? 'chat.yourMessage' : 'chat.answer')}
        visible={step === 'menu'}
        onClose={close}
        actions={[
          message.text !== '' && {
            icon: 'copy-outline',
            label: t('common.copy'),
            onPress: () => copyText(message.text),
          },
          canAsk && { icon: 'refresh', label: t('chat.regenerate'), onPress: () => askAgain(question) },
          !busy && { icon: 'trash-outline', label: t('common.delete'), danger: true, onPress: () => goTo('delete') },
        ]}
      />
      {step === 'delete' && (
        <Confirm
          title={t('chat.deleteMessageTitle')}
          text={t('chat.deleteMessageText')}
          label={t('chat.deleteMessageConfirm')}
          onConfirm={() => remove(message.id)}
          onClose={close}
        />
      )}
    </>
  );
}
