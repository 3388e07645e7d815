import { useTranslation } from 'react-i18next';
import { fold } from '#rules/fold.js';
import { Button, Notice } from '#mobile/components';
import { openSheet } from '#mobile/platform/sheets';

/** One notice for each profile that says it is one of these `referrals`. */
export function JoinedNotices({ referrals }) {
  const { t } = useTranslation('referrals');
  return referrals.flatMap((referral) =>
    referral.claimants.map((claimant) => (
      <Notice
        key={referral.id + claimant.id}
        tone="success"
        icon="sparkles"
        text={t(claimant.confirmedByFriend ? 'joined.offered' : 'joined.claimed', {
          name: referral.name,
          claimant: claimant.displayName,
          context: fold(referral.name) === fold(claimant.displayName) ? 'sameName' : undefined,
        })}
        action={
          <Button
            small
            title={t('joined.review')}
            label={t('joined.reviewName', { name: claimant.displayName })}
            onPress={() => openSheet('claimant', { referral, claimant })}
          />
        }
      />
    )),
  );
}
