import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../../../rules/tokens.js';
import { Button, Text } from '../../components';
import { usePublicUrl } from '../../hooks/useConfig';
import { copyText } from '../../platform/clipboard';
import { shareText } from '../../platform/share';

/** A link and QR code that take a client, through sign-up if need be, to the Recommend sheet. */
export function AskForRecommendation({ slug }) {
  const { t } = useTranslation('recommendations');
  const link = `${usePublicUrl()}/app/pro/${encodeURIComponent(slug)}?recommend=1`;
  return (
    <View className="gap-3">
      <Text variant="secondary">{t('ask.text')}</Text>
      {/* Dark on light in both themes, since many cameras read no inverted code. */}
      <View
        accessible
        role="img"
        aria-label={t('ask.code')}
        className="self-center overflow-hidden rounded-control border border-line"
      >
        <QRCode
          value={link}
          size={200}
          quietZone={20}
          color={colors.light.heading}
          backgroundColor={colors.light.card}
        />
      </View>
      <Text selectable variant="caption" className="text-center">
        {link}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="share-outline"
          title={t('ask.share')}
          className="grow"
          onPress={() => shareText(t('ask.message', { link }))}
        />
        <Button
          variant="outlined"
          icon="copy"
          title={t('ask.copy')}
          className="grow"
          onPress={() => copyText(link)}
        />
      </View>
    </View>
  );
}
