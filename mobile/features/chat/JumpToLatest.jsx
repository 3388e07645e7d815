import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '#mobile/components';
import { useAnnouncement } from '#mobile/hooks/useAnnouncement';

/** For a reader who has scrolled up: the way back down, and how much has come meanwhile. */
export function JumpToLatest({ unreadCount, onPress }) {
  const { t } = useTranslation('chat');
  const news = unreadCount > 0 && t('newMessages', { count: unreadCount });
  useAnnouncement(news);
  return (
    <View aria-live="polite" className="absolute bottom-3 self-center">
      {news ? (
        <Button small icon="arrow-down" title={news} onPress={onPress} />
      ) : (
        <IconButton icon="arrow-down" label={t('latest')} onPress={onPress} />
      )}
    </View>
  );
}
