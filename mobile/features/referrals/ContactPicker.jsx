import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, Notice } from '#mobile/components';
import { canPickContact, pickContact } from '#mobile/platform/contact-picker';
import { toastError } from '#mobile/platform/toast';

/** Fills in `name` and `contact` from one contact on the phone, and offers its other numbers. */
export function ContactPicker({ chosen, fill }) {
  const { t } = useTranslation('referrals');
  const [picked, setPicked] = useState(null);
  if (!canPickContact) return null;

  async function pick() {
    const contact = await pickContact().catch(toastError);
    if (!contact) return;
    setPicked(contact);
    if (contact.name) fill('name', contact.name);
    if (contact.ways) fill('contact', contact.ways[0] ?? '');
  }

  return (
    <View className="gap-2">
      <Button small variant="tinted" icon="person-circle" title={t('sheet.pick')} onPress={pick} />
      {picked?.denied && <Notice text={t(`sheet.pickDenied.${picked.denied}`)} />}
      {picked?.ways?.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('sheet.contact')}
          className="flex-row flex-wrap gap-x-2"
        >
          {picked.ways.map((way) => (
            <Chip
              key={way}
              role="radio"
              title={way}
              selected={way === chosen}
              onPress={() => fill('contact', way)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
