import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '#mobile/components';
import { PendingReasons } from '#mobile/features/recommendations/PendingReasons';
import { SendClaimLink } from './SendClaimLink';

/** What came of telling the circle, and the next step: telling the professional. */
export function SharedSheet({ referral, onClose }) {
  const { t } = useTranslation('referrals');
  const { name, state } = referral;
  const isPending = state === 'pending';
  const footer = (
    <>
      <SendClaimLink referral={referral} variant={isPending ? 'outlined' : 'filled'} />
      <Button variant="grey" title={t('common:done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={t(isPending ? 'recommendations:sheet.pendingTitle' : 'shared.title')}
      footer={footer}
      onClose={onClose}
    >
      {isPending ? (
        <PendingReasons recommendation={referral} />
      ) : (
        <Notice tone="success" text={t('shared.text', { name })} />
      )}
      <Text variant="secondary">{t('invite.why', { name })}</Text>
    </Sheet>
  );
}
