import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card, EmptyState, Text } from '@/shared/ui';

function WholePage({ children }) {
  return (
    <ScrollView contentContainerClassName="grow w-full max-w-column self-center justify-center p-6">
      {children}
    </ScrollView>
  );
}

export function SettingsMissing({ names }) {
  const { t } = useTranslation();
  return (
    <WholePage>
      <EmptyState icon="construct-outline" title={t('shell.settingsTitle')} text={t('shell.settingsText')} />
      <Card>
        {names.map((name) => (
          <Text key={name} selectable variant="code" tone="amber">
            {name}
          </Text>
        ))}
      </Card>
    </WholePage>
  );
}

function Crashed({ onRestart }) {
  const { t } = useTranslation();
  return (
    <WholePage>
      <EmptyState
        icon="bandage-outline"
        title={t('shell.crashTitle')}
        text={t('shell.crashText')}
        action={{ label: t('common.retry'), onPress: onRestart }}
      />
    </WholePage>
  );
}

/** React offers error boundaries only as classes. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? <Crashed onRestart={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
