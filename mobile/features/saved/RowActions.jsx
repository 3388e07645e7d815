import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '#mobile/components';
import { useOpenConversation } from '#mobile/features/chat/useOpenConversation';
import { openMap } from '#mobile/platform/open-map';
import { toast } from '#mobile/platform/toast';
import { shareProfessionals } from './share';

export function RowActions({ professional }) {
  const { t } = useTranslation('saved');
  const { open } = useOpenConversation();
  const { displayName: name, lat, lng, socialLinks = [], publicUrl, isOwn } = professional;
  const phone = socialLinks.find(({ kind }) => kind === 'phone')?.url;
  const call = () =>
    Linking.openURL(phone).catch(() =>
      toast(t('callFailed', { number: phone.replace('tel:', '') })),
    );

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
          <IconButton icon="call-outline" label={t('actions.call', { name })} onPress={call} />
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
