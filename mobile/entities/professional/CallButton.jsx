import { useTranslation } from 'react-i18next';
import { publicNumber } from '#rules/public-number.js';
import { Button, IconButton } from '#mobile/components';
import { call } from '#mobile/platform/call';

// A profile that an earlier version kept on the device has only its links.
const numberOf = ({ phone, socialLinks }) => phone ?? publicNumber(socialLinks);

/** Rings a professional's public number. Nothing if they have none. */
export function CallButton({ professional, labelled = false, onCall, ...props }) {
  const { t } = useTranslation('profile');
  const number = numberOf(professional);
  if (!number) return null;
  const label = t('callName', { name: professional.displayName });
  function ring() {
    onCall?.();
    return call(number);
  }
  const control = { onPress: ring, ...props };
  return labelled ? (
    <Button icon="call" title={t('call')} label={label} {...control} />
  ) : (
    <IconButton icon="call-outline" label={label} {...control} />
  );
}
