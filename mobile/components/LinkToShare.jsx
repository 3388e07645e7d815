import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '#rules/tokens.js';
import { copyText } from '#mobile/platform/clipboard';
import { shareText } from '#mobile/platform/share';
import { Button } from './Button';
import { Text } from './Text';

/** A link to scan, share inside `message`, or copy. `labels` holds `code`, `share` and `copy`. */
export function LinkToShare({ link, message, labels }) {
  return (
    <View className="gap-3">
      {/* Dark on light in both themes, since many cameras read no inverted code. */}
      <View
        accessible
        role="img"
        aria-label={labels.code}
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
          title={labels.share}
          className="grow"
          onPress={() => shareText(message)}
        />
        <Button
          variant="outlined"
          icon="copy"
          title={labels.copy}
          className="grow"
          onPress={() => copyText(link)}
        />
      </View>
    </View>
  );
}
