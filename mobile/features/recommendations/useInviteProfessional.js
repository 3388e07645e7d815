import { useTranslation } from 'react-i18next';
import { usePublicUrl } from '#mobile/hooks/useConfig';
import { shareText } from '#mobile/platform/share';

/** The props of a button that shares a link to the profile editor, which survives signing up. */
export function useInviteProfessional() {
  const { t } = useTranslation('recommendations');
  const link = `${usePublicUrl()}/app/my-profile`;
  return {
    icon: 'paper-plane',
    title: t('invite.action'),
    onPress: () => shareText(t('invite.message', { link })),
  };
}
