import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HEADER_TEXT_SCALE } from '#mobile/constants/text-scale';
import { IconButton } from './Button';
import { Text } from './Text';

/** A screen opened from a link has nothing behind it, so back leads Home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

function BackButton({ onPress = goBack }) {
  const { t } = useTranslation();
  return <IconButton icon="arrow-back" label={t('back')} onPress={onPress} />;
}

/** A logo, so it keeps its size whatever the text's. */
export function Wordmark({ small = false, ...props }) {
  const variant = small ? 'smallWordmark' : 'wordmark';
  return (
    <Text
      variant={variant}
      tone="brand"
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      testID="wordmark"
      {...props}
    >
      Good
      <Text variant={variant} weight="light">
        word
      </Text>
    </Text>
  );
}

/** `back` is true or a function; `title` is a string or an element. */
export function Header({ title, back, actions }) {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
      {back && <BackButton onPress={back === true ? undefined : back} />}
      <View testID="header-title" className="flex-1">
        {typeof title === 'string' ? (
          <Text variant="title" numberOfLines={3} maxFontSizeMultiplier={HEADER_TEXT_SCALE}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="flex-row items-center gap-2">{actions}</View>
    </View>
  );
}
