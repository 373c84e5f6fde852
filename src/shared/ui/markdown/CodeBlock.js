import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLoaded } from '../../hooks/useLoaded';
import { copyText } from '../../lib/shareText';
import { Button } from '../Button';
import { Span, Text } from '../Text';
import { Sideways } from './Sideways';

const loadHighlighter = () => import('./highlight');

export function CodeBlock({ code, language = '' }) {
  const { t } = useTranslation();
  const highlighter = useLoaded('highlighter', loadHighlighter);
  const runs = highlighter?.highlight(code, language) ?? [{ text: code }];
  return (
    <View className="rounded-lg border border-white/10 bg-field">
      <View className="flex-row items-center justify-between border-b border-white/10 pl-3">
        <Text variant="caption" tone="faint" numberOfLines={1} className="shrink">
          {language}
        </Text>
        <Button small kind="link" icon="copy-outline" label={t('common.copy')} onPress={() => copyText(code)} />
      </View>
      <Sideways>
        <Text variant="code" className="p-3 web:whitespace-pre">
          {runs.map(({ text, tone }, index) =>
            tone ? (
              <Span key={index} tone={tone}>
                {text}
              </Span>
            ) : (
              text
            ),
          )}
        </Text>
      </Sideways>
    </View>
  );
}
