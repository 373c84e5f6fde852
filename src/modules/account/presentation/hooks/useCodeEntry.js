import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/shared/hooks/useAction';
import { showToast } from '@/shared/lib/toast';
import { codeForm } from '../../domain/credentials';
import { sendCode, verifyCode } from '../../infrastructure/auth';

export function useCodeEntry(email) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(codeForm), defaultValues: { code: '' } });
  const verifying = useAction(({ code }) => verifyCode({ email, code }));
  const resending = useAction(
    () => sendCode({ email }),
    () => {
      verifying.reset();
      showToast(t('signIn.codeResent'));
    },
  );
  return {
    control: form.control,
    verifying,
    resending,
    submit: () => form.handleSubmit((values) => verifying.run(values))(),
  };
}
