import { useNavigation } from '@react-navigation/native';
import { fieldsOf } from '#rules/writing';
import { useMembersOnly } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { useDeviceStore } from '@/shared/hooks/useStored';
import { useStoredForm } from '@/shared/hooks/useStoredForm';
import { refresh } from '@/shared/lib/queryClient';
import { ROUTES } from '@/shared/lib/routes';
import { addVersion } from '../../application/versions';
import { writingDesk } from '../../infrastructure/writingDesk';

export function useWritingForm(template) {
  const navigation = useNavigation();
  const store = useDeviceStore();
  const membersOnly = useMembersOnly();
  const blank = Object.fromEntries(template.fields.map(({ name }) => [name, '']));
  const { control, submit } = useStoredForm(`new-writing:${template.id}`, fieldsOf(template), blank);

  function begin({ id, values, forget }) {
    addVersion(writingDesk(store, id), {
      request: { action: 'generate', versionId: id, templateId: template.id, fields: values },
      onAdded() {
        forget();
        refresh('library');
      },
    });
    navigation.navigate(ROUTES.writing, { writingId: id });
  }

  return { control, online: useOnline(), generate: membersOnly(() => submit(begin)) };
}
