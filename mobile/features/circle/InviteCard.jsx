import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '#mobile/components';
import { InviteSheet } from './InviteSheet';

export function InviteCard() {
  const { t } = useTranslation('circle');
  const [open, setOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="link"
        title={t('invite.title')}
        text={t('invite.text')}
        onPress={() => setOpen(true)}
      />
      {open && <InviteSheet onClose={() => setOpen(false)} />}
    </>
  );
}
