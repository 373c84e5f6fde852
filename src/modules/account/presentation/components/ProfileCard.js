import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, ErrorNotice, Notice, Text } from '@/shared/ui';

export function ProfileCard({ email, profile }) {
  const { t } = useTranslation();
  const name = profile.data?.displayName;
  return (
    <>
      <Card className="items-center gap-1 p-6">
        <View className="mb-2 rounded-full border-2 border-cyan/50 p-1">
          <Avatar name={name ?? email} size={96} />
        </View>
        <Text variant="heading" className="min-h-7 max-w-full text-center">
          {name}
        </Text>
        <Text variant="small" tone="soft" className="max-w-full text-center">
          {email}
        </Text>
      </Card>
      <ErrorNotice error={profile.error} onRetry={profile.refetch} />
      {profile.data === null && <Notice accent="amber" text={t('me.gone')} />}
    </>
  );
}
