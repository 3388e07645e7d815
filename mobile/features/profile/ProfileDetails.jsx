import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { linkIcon, linkText, networkName } from '#rules/links.js';
import { formatPrice } from '#rules/money.js';
import { Button, Card, Chip, Text } from '#mobile/components';
import { currentLocale } from '#mobile/platform/i18n';
import { toastError } from '#mobile/platform/toast';

const FIRST_SERVICES = 5;

function Section({ title, children }) {
  return (
    <Card className="gap-2">
      <Text variant="heading">{title}</Text>
      {children}
    </Card>
  );
}

function Services({ services }) {
  const { t } = useTranslation('profile');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? services : services.slice(0, FIRST_SERVICES);
  return (
    <View>
      {shown.map((service, position) => (
        <View
          key={position}
          accessible
          className={`flex-row justify-between gap-4 py-2.5 ${position > 0 ? 'border-t border-line' : ''}`}
        >
          <Text className="flex-1">{service.name}</Text>
          <Text variant="name" className="max-w-[50%] text-right">
            {formatPrice(service, currentLocale())}
          </Text>
        </View>
      ))}
      {shown.length < services.length && (
        <Button
          small
          variant="plain"
          title={t('allServices', { count: services.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}

// React Native's Linking opens a new tab on the web, where Expo's would replace the app.
function Links({ links }) {
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {links.map(({ kind, url }, position) => (
        <Chip
          key={position}
          role="link"
          lines={3}
          icon={linkIcon(kind)}
          title={networkName(kind) ?? linkText(url)}
          onPress={() => Linking.openURL(url).catch(toastError)}
        />
      ))}
    </View>
  );
}

/** What the professional says about themselves. Sections with nothing in them are left out. */
export function ProfileDetails({ profile: { bio, services, socialLinks } }) {
  const { t } = useTranslation('profile');
  return (
    <>
      {services.length > 0 && (
        <Section title={t('services')}>
          <Services services={services} />
        </Section>
      )}
      {(Boolean(bio) || socialLinks.length > 0) && (
        <Section title={t('about')}>
          {bio ? <Text selectable>{bio}</Text> : null}
          {socialLinks.length > 0 && <Links links={socialLinks} />}
        </Section>
      )}
    </>
  );
}
