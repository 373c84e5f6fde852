import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../lib/routes';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { ScrollBody } from './Screen';

/** Stands in for an item of the Library that a query is still looking for, or did not find. */
export function Absent({ query, text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('absent.action'),
    onPress: () => navigation.popTo(ROUTES.home, { screen: ROUTES.library }),
  };
  return (
    <ScrollBody>
      {query.isSuccess || query.error?.code === 'not_found' ? (
        <EmptyState icon="unlink-outline" title={t('absent.title')} text={text ?? t('absent.text')} action={action} />
      ) : (
        <QueryState query={query} />
      )}
    </ScrollBody>
  );
}
