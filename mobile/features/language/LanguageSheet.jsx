import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, RadioList, Sheet } from '#mobile/components';
import { chooseLanguage, languages, useLanguageChoice } from '#mobile/platform/i18n';
import { toastError } from '#mobile/platform/toast';

export function LanguageSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const choice = useLanguageChoice();
  const options = [
    { value: null, title: t('language.device') },
    ...languages.map((lng) => ({ value: lng, title: t('language.ownName', { lng }) })),
  ];

  function choose(language) {
    onClose();
    chooseLanguage(language).catch(toastError);
  }

  return (
    <Sheet title={t('language.title')} onClose={onClose}>
      <RadioList label={t('language.title')} options={options} value={choice} onChange={choose} />
    </Sheet>
  );
}

export function LanguageButton() {
  const { t } = useTranslation('settings');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="language" label={t('language.title')} onPress={() => setOpen(true)} />
      {open && <LanguageSheet onClose={() => setOpen(false)} />}
    </>
  );
}
