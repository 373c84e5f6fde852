import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { copyText } from '../../lib/shareText';
import { Button } from '../Button';
import { Text } from '../Text';

export function CodeBlock({ code, language }) {
  const { t } = useTranslation();
  return (
    <View className="rounded-lg border border-white/10 bg-field">
      <View className="flex-row items-center justify-between border-b border-white/10 pl-3">
        <Text variant="caption" tone="faint">
          {language}
        </Text>
        <Button small kind="link" icon="copy-outline" label={t('common.copy')} onPress={() => copyText(code)} />
      </View>
      <ScrollView horizontal tabIndex={0}>
        <Text variant="code" className="p-3 web:whitespace-pre">
          {code}
        </Text>
      </ScrollView>
    </View>
  );
}
