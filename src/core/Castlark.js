import './i18n';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BillingContext } from '@/shared/hooks/useBilling';
import { KeyboardProvider } from '@/shared/lib/keyboard';
import { missingSettings } from '@/shared/lib/settings';
import { ToastHost } from '@/shared/ui';
import { AccountScope } from './AccountScope';
import { CrashGuard, SettingsMissing } from './Fallbacks';
import { Navigation } from './navigation/Navigation';
import { useAppFonts } from './useAppFonts';

export function Castlark({ billing }) {
  if (!useAppFonts()) return null;
  return (
    <View className="flex-1 bg-page">
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <CrashGuard>
            {missingSettings.length > 0 ? (
              <SettingsMissing names={missingSettings} />
            ) : (
              <AccountScope>
                <BillingContext value={billing}>
                  <Navigation />
                </BillingContext>
              </AccountScope>
            )}
          </CrashGuard>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}
