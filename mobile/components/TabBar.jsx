import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, shadows } from '#rules/tokens.js';
import { tabs } from '#mobile/constants/tabs';
import { useTabBarOffset } from '#mobile/hooks/useBottomSpace';
import { Badge } from './Badge';
import { Wordmark } from './Header';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const open = (href) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));

function Tab({ tab, count, inSidebar }) {
  const { t } = useTranslation();
  const active = usePathname() === tab.href;
  const title = t(`tabs.${tab.id}`);
  const tone = active ? 'brand' : 'secondary';
  const shape = inSidebar
    ? 'min-h-12 flex-row gap-3 rounded-control px-4'
    : 'flex-1 justify-center gap-0.5 rounded-sheet';
  return (
    <Tappable
      role="tab"
      label={count ? t(`tabs.withCount.${tab.id}`, { count }) : title}
      aria-selected={active}
      onPress={() => open(tab.href)}
      className={`items-center ${shape} ${active ? 'bg-tint' : 'bg-card'}`}
    >
      <Icon name={active ? tab.icon : `${tab.icon}-outline`} size={24} tone={tone} />
      <Text
        variant={inSidebar ? 'body' : 'caption'}
        tone={tone}
        weight={active ? 'semibold' : 'medium'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {count ? (
        <Badge tone="onBrand" className={inSidebar ? 'ml-auto' : 'absolute left-1/2 top-0 ml-2'}>
          {count > 99 ? '99+' : count}
        </Badge>
      ) : null}
    </Tappable>
  );
}

function TabList({ counts, inSidebar = false, ...props }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('tabs.label')} {...props}>
      {tabs.map((tab) => (
        <Tab key={tab.id} tab={tab} count={counts[tab.id]} inSidebar={inSidebar} />
      ))}
    </View>
  );
}

export function FloatingTabBar({ counts }) {
  const { tabBarInset, tabBarHeight } = layout;
  return (
    <View
      role="navigation"
      className="absolute rounded-tab-bar border border-line bg-card"
      style={{
        left: tabBarInset,
        right: tabBarInset,
        bottom: useTabBarOffset(),
        height: tabBarHeight,
        boxShadow: shadows.floating,
      }}
    >
      <TabList counts={counts} className="flex-1 flex-row p-[5px]" />
    </View>
  );
}

export function Sidebar({ counts }) {
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-r border-line bg-card"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <View className="w-sidebar gap-6 p-3">
        <Wordmark className="px-4" />
        <TabList counts={counts} inSidebar className="gap-1" />
      </View>
    </View>
  );
}
