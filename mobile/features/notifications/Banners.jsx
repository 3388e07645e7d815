import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { events } from '#rules/events.js';
import { SECOND } from '#rules/time.js';
import { shadows } from '#rules/tokens.js';
import { Card, IconButton, IconDisc, Tappable, Text } from '#mobile/components';
import { useSocketEvent } from '#mobile/platform/socket';
import { kindIcons } from './kind-icons';
import { useDeviceRegistration } from './useDeviceRegistration';

const SHOWN_FOR = 6 * SECOND;

function destinationOf(notification) {
  const { kind, event, conversationId, professionalId, referralId, askId } = notification;
  if (notification.receivedListId) return `/received/${notification.receivedListId}`;
  if (kind === 'asks') return askId ? `/asks/${askId}` : '/circle';
  if (referralId) return '/saved';
  if (conversationId) return `/chat/${conversationId}`;
  if (kind === 'connections') return '/circle';
  if (event === 'verified') return '/my-recommendations';
  return professionalId ? `/pro/${professionalId}` : '/';
}

/** The newest push notification, across the top of whatever screen is open. */
export function Banners() {
  const { t } = useTranslation('notifications');
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();
  const [banner, setBanner] = useState(null);
  const dismiss = () => setBanner(null);
  useDeviceRegistration();

  useSocketEvent(events.notification, (notification) => {
    const { kind, event, from, conversationId, askId } = notification;
    // A newer server may send a kind for which this app has no words and no switch.
    if (!kindIcons[kind]) return;
    const destination = destinationOf(notification);
    // An open conversation shows its own messages, and an open ask its answers.
    if ((conversationId || askId) && destination === pathname) return;
    const title = from?.displayName ?? t(`${kind}.title`);
    const text = notification.text || t(`${kind}.${event}`);
    setBanner({ title, text, destination, icon: kindIcons[kind] });
    AccessibilityInfo.announceForAccessibility(`${title}: ${text}`);
  });

  useEffect(() => {
    if (!banner) return;
    const timer = setTimeout(() => setBanner(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [banner]);

  if (!banner) return null;

  function open() {
    dismiss();
    router.navigate(banner.destination);
  }

  return (
    <View
      role="status"
      aria-label={t('label')}
      className="absolute w-full max-w-sheet self-center px-3"
      style={{ top: top + 8 }}
    >
      <Card
        padded={false}
        className="flex-row items-center border border-line pr-2"
        style={{ boxShadow: shadows.floating }}
      >
        <Tappable onPress={open} className="flex-1 flex-row items-center gap-3 p-3">
          <IconDisc name={banner.icon} size={40} />
          <View className="flex-1">
            <Text variant="name" numberOfLines={1}>
              {banner.title}
            </Text>
            <Text variant="secondary" numberOfLines={2}>
              {banner.text}
            </Text>
          </View>
        </Tappable>
        <IconButton
          icon="close"
          variant="plain"
          tone="secondary"
          label={t('dismiss')}
          onPress={dismiss}
        />
      </Card>
    </View>
  );
}
