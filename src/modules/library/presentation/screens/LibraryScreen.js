import { useTranslation } from 'react-i18next';
import { ChipChoice, Confirm, EmptyState, PagedList, Screen, SignInPrompt } from '@/shared/ui';
import { KINDS } from '../../domain/kinds';
import { ItemRow } from '../components/ItemRow';
import { useLibrary } from '../hooks/useLibrary';

function DeleteItem({ item, remove, onClose }) {
  const { t } = useTranslation();
  return (
    <Confirm
      title={t('library.deleteTitle', { title: item.title })}
      text={t(`library.kinds.${item.kind}.deleteText`)}
      label={t('common.delete')}
      onConfirm={() => remove(item)}
      onClose={onClose}
    />
  );
}

export function LibraryScreen() {
  const { t } = useTranslation();
  const { isGuest, items, kind, setKind, doomed, setDoomed, create, open, remove } = useLibrary();
  const kinds = [null, ...Object.keys(KINDS)].map((value) => ({
    value,
    label: t(`library.kinds.${value ?? 'all'}.many`),
  }));
  return (
    <Screen title={t('library.title')}>
      {isGuest ? (
        <SignInPrompt icon="albums-outline" text={t('library.about')} />
      ) : (
        <PagedList
          query={items}
          header={<ChipChoice label={t('library.filter')} options={kinds} value={kind} onChange={setKind} />}
          empty={
            <EmptyState
              icon={KINDS[kind]?.icon ?? 'albums-outline'}
              title={t('library.emptyTitle')}
              text={t('library.about')}
              action={{ label: t('library.create'), onPress: create }}
            />
          }
          renderRow={(item) => <ItemRow item={item} onOpen={open} onDelete={setDoomed} />}
        />
      )}
      {doomed && <DeleteItem item={doomed} remove={remove} onClose={() => setDoomed(undefined)} />}
    </Screen>
  );
}
