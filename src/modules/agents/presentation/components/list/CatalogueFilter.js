import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '#rules/agent';
import { ChipChoice, IconButton, Input } from '@/shared/ui';

export function CatalogueFilter({ text, setText, category, setCategory }) {
  const { t } = useTranslation();
  const options = [null, ...CATEGORIES].map((value) => ({ value, label: t(`categories.${value ?? 'all'}`) }));
  return (
    <>
      <Input
        icon="search"
        label={t('agents.search')}
        placeholder={t('agents.search')}
        value={text}
        onChangeText={setText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        end={
          text !== '' && (
            <IconButton
              icon="close-circle"
              size={20}
              tone="faint"
              label={t('common.clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      <ChipChoice rail label={t('fields.category')} options={options} value={category} onChange={setCategory} />
    </>
  );
}
