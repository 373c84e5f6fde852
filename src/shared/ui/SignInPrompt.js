import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../lib/routes';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './Screen';

/** What a guest sees in place of something that belongs to an account. */
export function SignInPrompt({ icon = 'person-outline', text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon={icon}
        title={t('common.guestTitle')}
        text={text ?? t('common.guestText')}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate(ROUTES.signIn) }}
      />
    </ScrollBody>
  );
}
