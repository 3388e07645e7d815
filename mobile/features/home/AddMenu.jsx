import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SettingsRow, Sheet } from '#mobile/components';
import { addReferral } from '#mobile/entities/referral/sheets';
import { askCircle } from '#mobile/features/asks/open';

/** Home's plus, and the menu that it opens. */
export function AddMenu() {
  const { t } = useTranslation('referrals');
  const [isOpen, setOpen] = useState(false);
  const choices = [
    {
      icon: 'person-add',
      title: t('add'),
      text: t('menu.addHint'),
      go: () => addReferral({ shared: true }),
    },
    {
      icon: 'thumbs-up',
      title: t('recommendations:find.title'),
      text: t('menu.recommendHint'),
      go: () => router.push('/find'),
    },
    {
      icon: 'help-circle',
      title: t('asks:offer'),
      text: t('asks:offerHint'),
      go: () => askCircle(),
    },
  ];

  function choose(go) {
    setOpen(false);
    go();
  }

  return (
    <>
      <IconButton icon="add" label={t('menu.title')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('menu.title')} onClose={() => setOpen(false)}>
        <View>
          {choices.map(({ go, ...row }) => (
            <SettingsRow key={row.icon} flat {...row} onPress={() => choose(go)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
