import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, IconButton } from '@/shared/ui';
import { PASSWORD_LIMITS } from '../../domain/credentials';

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormField
      name="password"
      label={t('signIn.password')}
      limits={PASSWORD_LIMITS}
      hint={isNew && t('signIn.passwordHint', PASSWORD_LIMITS)}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      end={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          tone="soft"
          label={t(shown ? 'signIn.hide' : 'signIn.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
