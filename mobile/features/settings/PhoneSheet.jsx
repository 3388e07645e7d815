import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestPhoneCodeInput } from '#rules/input/account.js';
import { Sheet, Text } from '#mobile/components';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { CodeForm } from '#mobile/features/sign-in/CodeForm';
import { IdentifierForm } from '#mobile/features/sign-in/IdentifierForm';
import { useCodeAttempt } from '#mobile/features/sign-in/useCodeAttempt';
import { api } from '#mobile/platform/api';
import { setMe, useMe } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';

export function PhoneSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const purpose = useMe().phoneVerified ? 'change' : 'add';
  const { sentTo: phone, typed, begin, end } = useCodeAttempt('phone');

  async function sendCode(number) {
    await api.post('/me/phone/request-code', { phone: number });
    begin(number);
  }

  async function verify(code) {
    setMe(await api.post('/me/phone/verify', { phone, code }));
    // A verified phone may be all that a pending recommendation was waiting for.
    refreshTrust(queryClient);
    onClose();
    end();
    toast(t('phone.done'));
  }

  return (
    <Sheet title={t(`phone.${purpose}.title`)} onClose={onClose}>
      {phone ? (
        <CodeForm sentTo={phone} onVerify={verify} onResend={() => sendCode(phone)} onBack={end} />
      ) : (
        <>
          <Text variant="secondary">{t(`phone.${purpose}.text`)}</Text>
          <IdentifierForm
            autoFocus
            schema={requestPhoneCodeInput}
            name="phone"
            initial={typed}
            label={t('phone.title')}
            action={t('sign-in:identifier.send')}
            onSubmit={sendCode}
          />
        </>
      )}
    </Sheet>
  );
}
