import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '#mobile/components';
import { CallButton } from '#mobile/entities/professional/CallButton';
import { useOpenConversation } from '#mobile/features/chat/useOpenConversation';
import { openMap } from '#mobile/platform/open-map';
import { shareProfessionals } from './share';

export function RowActions({ professional }) {
  const { t } = useTranslation('saved');
  const { open } = useOpenConversation();
  const { displayName: name, lat, lng, publicUrl, isOwn } = professional;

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
        <CallButton professional={professional} />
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
