import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, RadioList, Sheet } from '#mobile/components';
import { localError } from '#mobile/platform/api-error';
import { chooseLanguage, languageNames, useLanguageChoice } from '#mobile/platform/i18n';
import { toastError } from '#mobile/platform/toast';

export function LanguageSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const choice = useLanguageChoice();
  const options = [
    { value: null, title: t('language.device') },
    ...Object.entries(languageNames).map(([value, title]) => ({ value, title })),
  ];

  function choose(language) {
    onClose();
    chooseLanguage(language).then((done) => done || toastError(localError('offline')), toastError);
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
