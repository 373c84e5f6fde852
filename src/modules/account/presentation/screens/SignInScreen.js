import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '@/shared/theme';
import { Screen, ScrollBody, Text } from '@/shared/ui';
import mark from '../../../../../assets/mark.png';
import { CodeCard } from '../components/CodeCard';
import { CredentialsCard } from '../components/CredentialsCard';
import { useSignIn } from '../hooks/useSignIn';

const WASH = { position: 'absolute', top: 0, left: -2000, right: -2000, height: '40%' };

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  return (
    <Screen title={t('signIn.title')}>
      <LinearGradient colors={[colors.deep, colors.page]} style={WASH} />
      <ScrollBody>
        <View className="items-center gap-1 py-2">
          <View className="mb-2 h-20 w-20 items-center justify-center overflow-hidden rounded-full border border-cyan/30 bg-bar">
            <Image source={mark} accessibilityLabel="" style={{ width: 100, height: 100 }} />
          </View>
          <Text variant="display">{t('shell.name')}</Text>
          <Text variant="small" tone="soft" className="text-center">
            {t('signIn.tagline')}
          </Text>
        </View>
        {signIn.codeSentTo ? (
          <CodeCard email={signIn.codeSentTo} onChangeAddress={signIn.changeAddress} />
        ) : (
          <CredentialsCard signIn={signIn} />
        )}
      </ScrollBody>
    </Screen>
  );
}
