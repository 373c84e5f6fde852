import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorNotice, FormField, Segmented } from '@/shared/ui';
import { PasswordField } from './PasswordField';

export function CredentialsCard({ signIn: { way, chooseWay, control, submit, busy, error } }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-4 p-4">
      <Segmented
        label={t('signIn.ways')}
        value={way === 'create' ? 'create' : 'password'}
        onChange={chooseWay}
        options={['password', 'create'].map((value) => ({ value, label: t(`signIn.submit.${value}`) }))}
      />
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={way === 'code' && t('signIn.codeHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {way !== 'code' && <PasswordField control={control} isNew={way === 'create'} onSubmitEditing={submit} />}
      <ErrorNotice error={error} onRetry={submit} />
      <Button label={t(`signIn.submit.${way}`)} busy={busy} onPress={submit} />
      {way === 'password' && (
        <View className="-m-2 flex-row flex-wrap justify-around">
          <Button small kind="link" label={t('signIn.forgot')} onPress={() => chooseWay('code')} />
          <Button small kind="link" label={t('signIn.useCode')} onPress={() => chooseWay('code')} />
        </View>
      )}
      {way === 'code' && (
        <Button small kind="link" label={t('signIn.usePassword')} onPress={() => chooseWay('password')} />
      )}
    </Card>
  );
}
