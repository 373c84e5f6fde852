import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, ErrorNotice, Screen, ScrollBody, SignInPrompt, Text } from '@/shared/ui';
import { useAccount } from '../hooks/useAccount';

export function MeScreen() {
  const { t } = useTranslation();
  const { member, signingOut } = useAccount();
  return (
    <Screen title={t('me.title')}>
      {member ? (
        <ScrollBody>
          <Card className="items-center gap-3 p-6">
            <Avatar name={member.email} size={96} />
            <Text tone="soft">{member.email}</Text>
          </Card>
          <ErrorNotice error={signingOut.error} onRetry={signingOut.retry} />
          <Button
            kind="quiet"
            icon="log-out-outline"
            label={t('me.signOut')}
            busy={signingOut.busy}
            onPress={signingOut.run}
          />
        </ScrollBody>
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
