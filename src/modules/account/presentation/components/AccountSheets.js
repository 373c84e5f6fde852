import { useTranslation } from 'react-i18next';
import { Confirm, FormField } from '@/shared/ui';
import { NAME_LIMITS, nameForm, passwordForm } from '../../domain/credentials';
import { FormSheet } from './FormSheet';
import { PasswordField } from './PasswordField';

export function AccountSheets({ account: { sheet, setSheet, profile, rename, changePassword, leave } }) {
  const { t } = useTranslation();
  const close = () => setSheet(undefined);
  switch (sheet) {
    case 'name':
      return (
        <FormSheet
          title={t('me.changeName')}
          schema={nameForm}
          values={{ displayName: profile.data?.displayName ?? '' }}
          onSave={rename}
          onClose={close}
        >
          {(input) => (
            <FormField {...input} name="displayName" label={t('me.name')} limits={NAME_LIMITS} autoComplete="name" />
          )}
        </FormSheet>
      );
    case 'password':
      return (
        <FormSheet
          title={t('me.password')}
          schema={passwordForm}
          values={{ password: '' }}
          onSave={changePassword}
          onClose={close}
        >
          {(input) => <PasswordField {...input} isNew label={t('me.newPassword')} />}
        </FormSheet>
      );
    case 'delete':
      return (
        <Confirm
          title={t('me.deleteTitle')}
          text={t('me.deleteText')}
          label={t('me.deleteConfirm')}
          onConfirm={leave}
          onClose={close}
        />
      );
    default:
      return null;
  }
}
