import { useTranslation } from 'react-i18next';
import { settings } from '@/shared/lib/settings';
import { ActionCard, ActionRow, ErrorNotice, Screen, ScrollBody, SignInPrompt, Text } from '@/shared/ui';
import { AccountSheets } from '../components/AccountSheets';
import { ProfileCard } from '../components/ProfileCard';
import { useAccount } from '../hooks/useAccount';

export function MeScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const { member, profile, signingOut, setSheet, openPurchases } = account;
  return (
    <Screen title={t('me.title')}>
      {member ? (
        <ScrollBody>
          <ProfileCard email={member.email} profile={profile} />
          <ActionCard>
            <ActionRow leads icon="person-outline" label={t('me.name')} onPress={() => setSheet('name')} />
            <ActionRow leads icon="key-outline" label={t('me.password')} onPress={() => setSheet('password')} />
            <ActionRow leads icon="bag-handle-outline" label={t('me.purchases')} onPress={openPurchases} />
          </ActionCard>
          <ActionCard>
            <ActionRow
              icon="log-out-outline"
              label={t('me.signOut')}
              disabled={signingOut.busy}
              onPress={signingOut.run}
            />
            <ActionRow danger icon="trash-outline" label={t('me.delete')} onPress={() => setSheet('delete')} />
          </ActionCard>
          <ErrorNotice error={signingOut.error} onRetry={signingOut.retry} />
          <Text variant="caption" tone="faint" className="text-center">
            {t('me.version', { version: settings.version })}
          </Text>
        </ScrollBody>
      ) : (
        <SignInPrompt />
      )}
      <AccountSheets account={account} />
    </Screen>
  );
}
