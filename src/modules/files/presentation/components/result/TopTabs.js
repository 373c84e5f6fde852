import { useState } from 'react';
import { View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { Text, Touch } from '@/shared/ui';

function TabRow({ navigationState: { index, routes }, jumpTo }) {
  return (
    <View role="tablist" className="flex-row border-b border-white/10 px-2">
      {routes.map(({ key, label }, at) => (
        <Touch
          key={key}
          role="tab"
          aria-selected={at === index}
          onPress={() => jumpTo(key)}
          className="min-h-12 flex-auto justify-center px-1"
        >
          <Text variant="small" weight="semibold" tone={at === index ? 'cyan' : 'soft'} className="text-center">
            {label}
          </Text>
          {at === index && <View className="absolute inset-x-1 bottom-0 h-[3px] rounded-full bg-cyan" />}
        </Touch>
      ))}
    </View>
  );
}

/** Pages that can be swiped between. Each of `tabs` is `{key, label, page}`. */
export function TopTabs({ tabs, first }) {
  const [index, setIndex] = useState(
    Math.max(
      tabs.findIndex(({ key }) => key === first),
      0,
    ),
  );
  return (
    <TabView
      lazy
      navigationState={{ index, routes: tabs }}
      onIndexChange={setIndex}
      renderTabBar={(props) => <TabRow {...props} />}
      renderScene={({ route }) => route.page}
    />
  );
}
