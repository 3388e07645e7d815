import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet, Text } from '#mobile/components';
import { LinkToShare } from '#mobile/components/LinkToShare';
import { usePublicUrl } from '#mobile/hooks/useConfig';

/** A link and QR code to the page on which a client writes a recommendation. */
export function AskForRecommendation({ slug, onClose }) {
  const { t } = useTranslation('recommendations');
  const link = `${usePublicUrl()}/recommend/${encodeURIComponent(slug)}`;
  return (
    <Sheet title={t('ask.title')} onClose={onClose}>
      <View className="gap-3">
        <Text variant="secondary">{t('ask.text')}</Text>
        <LinkToShare
          link={link}
          message={t('ask.message', { link })}
          labels={{ code: t('ask.code'), share: t('ask.share'), copy: t('ask.copy') }}
        />
      </View>
    </Sheet>
  );
}
