import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestPhoneCodeInput } from '#rules/input/account.js';
import { Sheet, Text } from '#mobile/components';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { CodeForm } from '#mobile/features/sign-in/CodeForm';
import { IdentifierForm } from '#mobile/features/sign-in/IdentifierForm';
import { api } from '#mobile/platform/api';
import { setMe, useMe } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';

export function PhoneSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const purpose = useMe().phoneVerified ? 'change' : 'add';
  const [{ phone, sent }, setAttempt] = useState({ phone: '', sent: false });

  async function sendCode(number) {
    await api.post('/me/phone/request-code', { phone: number });
    setAttempt({ phone: number, sent: true });
  }

  async function verify(code) {
    setMe(await api.post('/me/phone/verify', { phone, code }));
    // A verified phone may be all that a pending recommendation was waiting for.
    refreshTrust(queryClient);
    onClose();
    toast(t('phone.done'));
  }

  return (
    <Sheet title={t(`phone.${purpose}.title`)} onClose={onClose}>
      {sent ? (
        <CodeForm
          sentTo={phone}
          onVerify={verify}
          onResend={() => sendCode(phone)}
          onBack={() => setAttempt({ phone, sent: false })}
        />
      ) : (
        <>
          <Text variant="secondary">{t(`phone.${purpose}.text`)}</Text>
          <IdentifierForm
            autoFocus
            schema={requestPhoneCodeInput}
            name="phone"
            initial={phone}
            label={t('phone.title')}
            action={t('sign-in:identifier.send')}
            onSubmit={sendCode}
          />
        </>
      )}
    </Sheet>
  );
}
