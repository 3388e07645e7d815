import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '#mobile/components';
import { shareText } from '#mobile/platform/share';

/** The link exists once the server has the referral, and ends with "Remove me". */
export const hasClaimLink = ({ claimUrl, barredBy }) => claimUrl && barredBy !== 'professional';

export function SendClaimLink({ referral: { name, claimUrl: link }, iconOnly = false, ...props }) {
  const { t } = useTranslation('referrals');
  const control = {
    label: t('invite.actionName', { name }),
    onPress: () => shareText(t('invite.message', { link })),
  };
  if (iconOnly) return <IconButton icon="paper-plane-outline" {...control} />;
  return <Button icon="paper-plane" title={t('invite.action')} {...control} {...props} />;
}
