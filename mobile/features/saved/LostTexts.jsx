import { useTranslation } from 'react-i18next';
import { LostText } from '#mobile/components/LostText';
import { categoryName } from '#mobile/entities/category/category';
import { nameOf } from '#mobile/entities/saved/kinds.js';
import { useSavedRow } from '#mobile/entities/saved/queries';
import { contactTexts } from '#mobile/features/referrals/contact-text';
import { useAccount } from '#mobile/platform/session';
import { toastError } from '#mobile/platform/toast';

const readable = ({ field, text }) =>
  field === 'category' ? categoryName(text) : (contactTexts({ [field]: text })[0] ?? text);

function Lost({ lost, dismiss }) {
  const { t } = useTranslation('saved');
  const { saved } = useAccount();
  const row = useSavedRow(lost.row.id);
  const fields = { [lost.field]: lost.text };
  const name = nameOf(row ?? lost.row) ?? t('unnamed');
  const restore = () => (row ? saved.edit(row, fields) : saved.save({ ...lost.row, ...fields }));
  return (
    <LostText
      title={t(row ? 'lost.replaced' : 'lost.removed', { name })}
      text={readable(lost)}
      useTitle={t(row ? 'common:lost.use' : 'lost.saveAgain')}
      onUse={() => restore().then(() => dismiss(lost), toastError)}
      onDismiss={() => dismiss(lost)}
    />
  );
}

/** What was typed on one device and lost to a change on another. */
export const LostTexts = ({ texts, dismiss }) =>
  texts.map((lost) => (
    <Lost key={[lost.row.id, lost.field, lost.text].join()} lost={lost} dismiss={dismiss} />
  ));
