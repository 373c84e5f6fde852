import { useTranslation } from 'react-i18next';
import { EmptyState, Footer, PagedList, Screen } from '@/shared/ui';
import { NotForSale, RestoreButton } from '../components/PurchaseParts';
import { PurchaseRow } from '../components/PurchaseRow';
import { usePurchases } from '../hooks/usePurchases';

export function PurchasesScreen() {
  const { t } = useTranslation();
  const { query, forSale, openSong, openStudio } = usePurchases();
  return (
    <Screen title={t('purchases.title')}>
      <PagedList
        query={query}
        header={!forSale && <NotForSale />}
        renderRow={(purchase) => <PurchaseRow purchase={purchase} onOpen={openSong} />}
        empty={
          <EmptyState
            icon="bag-handle-outline"
            title={t('purchases.emptyTitle')}
            text={t('purchases.emptyText')}
            action={{ kind: 'quiet', label: t('song.makeOne'), onPress: openStudio }}
          />
        }
      />
      <Footer>
        <RestoreButton />
      </Footer>
    </Screen>
  );
}
