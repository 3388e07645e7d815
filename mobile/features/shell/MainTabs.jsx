import { Tabs } from 'expo-router/js-tabs';
import { FloatingTabBar } from '#mobile/components/TabBar';
import { tabs } from '#mobile/constants/tabs';
import { FloatingTabsContext } from '#mobile/hooks/useBottomSpace';
import { useWide } from '#mobile/hooks/useWide';
import { WhileFocused } from './WhileFocused';
import { useTabCounts } from './useTabCounts';

const screenLayout = ({ children }) => <WhileFocused>{children}</WhileFocused>;

export function MainTabs() {
  const floating = !useWide();
  const counts = useTabCounts();
  return (
    <FloatingTabsContext value={floating}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={screenLayout}
        tabBar={() => floating && <FloatingTabBar counts={counts} />}
      >
        {tabs.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </FloatingTabsContext>
  );
}
