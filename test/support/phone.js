import '../../src/core/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderAsync } from '@testing-library/react-native';
import { Suspense } from 'react';
import { MemberContext } from '../../src/shared/hooks/useMember';
import { storedValues } from '../../src/shared/lib/deviceStore';
import { queryClient } from '../../src/shared/lib/queryClient';

const Stack = createNativeStackNavigator();

export const MEMBER = { id: '00000000-0000-4000-8000-000000000001', email: 'ann@castlark.test' };

jest.useFakeTimers();
beforeEach(() => {
  queryClient.clear();
  storedValues.store.setState({}, true);
});

/**
 * Mounts one screen as a phone would. `cached` is a list of `[queryKey, data]` for it to show.
 * There is no backend: `online`, each request fails; otherwise it waits.
 */
export async function mountScreen(component, { params, member = MEMBER, cached = [], online = false } = {}) {
  onlineManager.setOnline(online);
  cached.forEach(([key, data]) => queryClient.setQueryData(key, data));
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <MemberContext value={member}>
        <NavigationContainer>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <Suspense>{children}</Suspense>}
          >
            <Stack.Screen name="Tested" component={component} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </MemberContext>
    </QueryClientProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}
