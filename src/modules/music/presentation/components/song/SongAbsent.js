import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '@/shared/lib/routes';
import { EmptyState, QueryState } from '@/shared/ui';

/** Stands in for a song that a query is still looking for, or that is `gone`. */
export function SongAbsent({ query, gone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!gone) return <QueryState query={query} />;
  const action = { label: t('song.makeOne'), onPress: () => navigation.replace(ROUTES.musicStudio) };
  return <EmptyState icon="unlink-outline" title={t('song.goneTitle')} text={t('song.goneText')} action={action} />;
}
