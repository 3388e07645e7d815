import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { legalPages } from '#rules/legal.js';
import { absoluteUrl } from '#mobile/platform/server-address';
import { toastError } from '#mobile/platform/toast';
import { Tappable } from './Tappable';
import { Text } from './Text';

const openLegalPage = (name, language) =>
  Linking.openURL(absoluteUrl(`/${name}?lang=${language}`)).catch(toastError);

/** The server's privacy, terms and contact pages, which open in the browser. */
export function LegalLinks() {
  const { t, i18n } = useTranslation('settings');
  return (
    <View className="flex-row flex-wrap justify-center">
      {legalPages.map((name) => (
        <Tappable
          key={name}
          role="link"
          label={t(`legal.${name}`)}
          className="min-h-touch justify-center px-3"
          onPress={() => openLegalPage(name, i18n.language)}
        >
          <Text variant="label" tone="heading" className="underline">
            {t(`legal.${name}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
