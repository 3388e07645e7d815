import { useTranslation } from 'react-i18next';
import { Button, Notice } from '#mobile/components';
import { FormError } from '#mobile/components/TextField';
import { useOffline } from '#mobile/platform/reachability';

/** Why nothing has been sent, if so, and the `button` that ends a sheet. */
export function SendFooter({ control, button }) {
  const { t } = useTranslation('asks');
  return (
    <>
      {useOffline() ? (
        <Notice tone="warning" icon="cloud-offline" text={t('offline')} />
      ) : (
        <FormError control={control} />
      )}
      <Button {...button} />
    </>
  );
}
