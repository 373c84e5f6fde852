import { useTranslation } from 'react-i18next';
import { writingTemplate } from '#rules/writingTemplates';
import { Button, Footer, FormField, Screen, ScrollBody } from '@/shared/ui';
import { useWritingForm } from '../hooks/useWritingForm';
import { TemplatesScreen } from './TemplatesScreen';

function TemplateField({ control, templateId, field }) {
  const { t } = useTranslation();
  const label = t(`writing.templates.${templateId}.labels.${field.name}`);
  return (
    <FormField
      {...field}
      control={control}
      label={field.limits.min ? label : t('writing.optional', { label })}
      placeholder={t('writing.example', { example: t(`writing.templates.${templateId}.examples.${field.name}`) })}
      className={field.multiline ? 'max-h-72 min-h-24' : ''}
    />
  );
}

function TemplateForm({ template }) {
  const { t } = useTranslation();
  const { control, online, generate } = useWritingForm(template);
  return (
    <Screen title={t(`writing.templates.${template.id}.name`)}>
      <ScrollBody>
        {template.fields.map((field) => (
          <TemplateField key={field.name} control={control} templateId={template.id} field={field} />
        ))}
      </ScrollBody>
      <Footer>
        <Button icon="sparkles" label={t('writing.generate')} disabled={!online} onPress={generate} />
      </Footer>
    </Screen>
  );
}

/** A link that names no known template gets the list of them. */
export function WritingFormScreen({ route, navigation }) {
  const template = writingTemplate(route.params.templateId);
  return template ? (
    <TemplateForm key={template.id} template={template} />
  ) : (
    <TemplatesScreen navigation={navigation} />
  );
}
