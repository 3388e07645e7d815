import { useTranslation } from 'react-i18next';
import { IconButton } from '#mobile/components';
import { ReferredSummary } from '#mobile/entities/referral/ReferredSummary';
import { openSheet } from '#mobile/platform/sheets';
import { contactTexts } from '#mobile/features/referrals/contact-text';
import { ReferralActions } from '#mobile/features/referrals/ReferralActions';
import { StateBadge, WhyUnseen } from '#mobile/features/referrals/ReferralState';
import { RowFrame } from './RowFrame';
import { shareProfessionals } from './share';

export const ReferralSummary = ({ row }) => (
  <ReferredSummary referral={row} facts={contactTexts(row).slice(0, 1)}>
    <StateBadge referral={row} />
  </ReferredSummary>
);

export function ReferralRow({ row, ...frame }) {
  const { t } = useTranslation('saved');
  const actions = (
    <ReferralActions referral={row}>
      <IconButton
        icon="share-outline"
        label={t('actions.share', { name: row.name })}
        onPress={() => shareProfessionals([row])}
      />
    </ReferralActions>
  );
  return (
    <RowFrame
      row={row}
      summary={<ReferralSummary row={row} />}
      onOpen={() => openSheet('edit', { id: row.id })}
      actions={actions}
      {...frame}
    >
      <WhyUnseen referral={row} />
    </RowFrame>
  );
}
