import { useTranslation } from 'react-i18next';
import { Button } from '#mobile/components';
import { useProfile } from '#mobile/entities/professional/queries';
import { openSheet } from '#mobile/platform/sheets';

/** On an accepted quote, until the client has recommended its professional. */
export function RecommendButton({ professionalId, quote }) {
  const { t } = useTranslation('asks');
  const { data: professional, isError } = useProfile(professionalId);
  if (!professional || isError || professional.myRecommendation) return null;
  const draft = { serviceName: quote.description, hired: true };
  return (
    <Button
      small
      variant="tinted"
      icon="thumbs-up"
      title={t('recommend')}
      label={t('recommendations:sheet.title', { name: professional.displayName })}
      onPress={() => openSheet('recommend', { professional, draft })}
    />
  );
}
