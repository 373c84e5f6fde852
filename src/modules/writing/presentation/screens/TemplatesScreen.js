import { useTranslation } from 'react-i18next';
import { WRITING_TEMPLATES } from '#rules/writingTemplates';
import { ROUTES } from '@/shared/lib/routes';
import { IconTile, ListRow, Screen, ScrollBody, Section } from '@/shared/ui';

const ACCENTS = ['cyan', 'violet', 'amber', 'mint'];

export function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('writing.title')}>
      <ScrollBody>
        <Section label={t('writing.pick')}>
          {WRITING_TEMPLATES.map(({ id, icon }, index) => (
            <ListRow
              key={id}
              start={<IconTile name={icon} accent={ACCENTS[index % ACCENTS.length]} />}
              title={t(`writing.templates.${id}.name`)}
              note={t(`writing.templates.${id}.hint`)}
              onPress={() => navigation.navigate(ROUTES.writingForm, { templateId: id })}
            />
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
