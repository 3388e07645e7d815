import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '#mobile/components';
import { useOpenConversation } from '#mobile/features/chat/useOpenConversation';
import { call } from '#mobile/platform/call';
import { openMap } from '#mobile/platform/open-map';
import { shareProfessionals } from './share';

export function RowActions({ professional }) {
  const { t } = useTranslation('saved');
  const { open } = useOpenConversation();
  const { displayName: name, lat, lng, socialLinks = [], publicUrl, isOwn } = professional;
  const phone = socialLinks.find(({ kind }) => kind === 'phone')?.url;

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {!isOwn && (
        <Button
          small
          icon="chatbubble"
          title={t('actions.message')}
          label={t('actions.messageName', { name })}
          onPress={() => open({ professional })}
        />
      )}
      <View className="grow flex-row justify-end gap-2">
        {phone && (
          <IconButton
            icon="call-outline"
            label={t('actions.call', { name })}
            onPress={() => call(phone.replace('tel:', ''))}
          />
        )}
        <IconButton
          icon="navigate-outline"
          label={t('actions.map', { name })}
          onPress={() => openMap({ lat, lng, label: name })}
        />
        {publicUrl && (
          <IconButton
            icon="share-outline"
            label={t('actions.share', { name })}
            onPress={() => shareProfessionals([professional])}
          />
        )}
      </View>
    </View>
  );
}
