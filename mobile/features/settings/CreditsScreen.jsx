import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Icon, Screen, SettingsRow } from '#mobile/components';
import { toastError } from '#mobile/platform/toast';

const credits = [
  { name: 'GeoNames', icon: 'location', url: 'https://www.geonames.org' },
  { name: 'Natural Earth', icon: 'earth', url: 'https://www.naturalearthdata.com' },
  { name: 'Leaflet', icon: 'map', url: 'https://leafletjs.com' },
  { name: 'Ionicons', icon: 'shapes', url: 'https://ionic.io/ionicons' },
  { name: 'libphonenumber', icon: 'call', url: 'https://github.com/google/libphonenumber' },
  { name: 'Expo', icon: 'code-slash', url: 'https://expo.dev' },
  { name: 'Facelinked', icon: 'color-palette', url: 'https://github.com/RaphisDev/Facelinked' },
];

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll back title={t('credits.title')}>
      {credits.map(({ name, icon, url }) => (
        <SettingsRow
          key={name}
          role="link"
          icon={icon}
          title={name}
          text={t(`credits.${name}`)}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={() => openURL(url).catch(toastError)}
        />
      ))}
    </Screen>
  );
}
