import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorNotice, FormField, Text } from '@/shared/ui';
import { useCodeEntry } from '../hooks/useCodeEntry';

export function CodeCard({ email, onChangeAddress }) {
  const { t } = useTranslation();
  const { control, submit, verifying, resending } = useCodeEntry(email);
  return (
    <Card className="gap-4 p-4">
      <Text tone="soft">{t('signIn.codeSent', { email })}</Text>
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={verifying.error} onRetry={submit} />
      <ErrorNotice error={resending.error} onRetry={resending.retry} />
      <Button label={t('signIn.verify')} busy={verifying.busy} onPress={submit} />
      <View className="-m-2 flex-row flex-wrap justify-around">
        <Button small kind="link" label={t('signIn.resend')} busy={resending.busy} onPress={resending.run} />
        <Button small kind="link" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
      </View>
    </Card>
  );
}
