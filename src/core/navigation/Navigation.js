import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MusicWatch } from '@/modules/music';
import { useMember } from '@/shared/hooks/useMember';
import { ROUTES } from '@/shared/lib/routes';
import { colors } from '@/shared/theme';
import { Screen, SignInPrompt, Spinner } from '@/shared/ui';
import { linking } from './linking';
import { SCREENS, TABS } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, primary: colors.cyan } };

function Home() {
  const first = useMember() ? ROUTES.chats : ROUTES.agents;
  return (
    <Tabs.Navigator
      initialRouteName={first}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

function Gate({ membersOnly, children }) {
  const { t } = useTranslation();
  if (!useMember() && membersOnly) {
    return (
      <Screen title={t('shell.name')}>
        <SignInPrompt />
      </Screen>
    );
  }
  const loading = (
    <View className="flex-1 justify-center">
      <Spinner size="large" />
    </View>
  );
  return <Suspense fallback={loading}>{children}</Suspense>;
}

/** Closes a member's screens when their account leaves. A guest who signs in keeps theirs. */
function useResetOnLeaving(navigation) {
  const account = useMember()?.id;
  const before = useRef(account);
  useEffect(() => {
    if (before.current && before.current !== account && navigation.isReady()) {
      navigation.resetRoot({ routes: [{ name: ROUTES.home, state: { routes: [{ name: ROUTES.agents }] } }] });
    }
    before.current = account;
  }, [account, navigation]);
}

export function Navigation() {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  useResetOnLeaving(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('shell.name') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.home} component={Home} />
        {SCREENS.map(({ name, component, membersOnly }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={({ children }) => <Gate membersOnly={membersOnly}>{children}</Gate>}
          />
        ))}
      </Stack.Navigator>
      <MusicWatch />
    </NavigationContainer>
  );
}
