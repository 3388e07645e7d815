import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { noticeAddressInput } from '#rules/input/account.js';
import { Button, Card, IconDisc, Sheet, SwitchRow, Text } from '#mobile/components';
import { CodeForm } from '#mobile/features/sign-in/CodeForm';
import { IdentifierForm } from '#mobile/features/sign-in/IdentifierForm';
import { useCodeAttempt } from '#mobile/features/sign-in/useCodeAttempt';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { toast } from '#mobile/platform/toast';
import {
  reloadNoticeSetting,
  requestNoticeCode,
  useNoticeSetting,
  useStopNotices,
  verifyNoticeCode,
} from './notices';

function AddressSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const { sentTo: email, typed, begin, end } = useCodeAttempt('notices');

  async function finish() {
    await reloadNoticeSetting(queryClient);
    onClose();
    end();
    toast(t('mail.done'));
  }

  async function sendCode(address) {
    const { confirmed } = await requestNoticeCode(address);
    return confirmed ? finish() : begin(address);
  }

  return (
    <Sheet title={t('mail.title')} onClose={onClose}>
      {email ? (
        <CodeForm
          sentTo={email}
          onVerify={(code) => verifyNoticeCode(email, code).then(finish)}
          onResend={() => sendCode(email)}
          onBack={end}
        />
      ) : (
        <>
          <Text variant="secondary">{t('mail.text')}</Text>
          <IdentifierForm
            autoFocus
            schema={noticeAddressInput}
            name="email"
            inputMode="email"
            autoComplete="email"
            initial={typed}
            label={t('mail.address')}
            action={t('mail.confirm')}
            onSubmit={sendCode}
          />
        </>
      )}
    </Sheet>
  );
}

/** Nothing on a server that sends no mail, unless it still holds an address to forget. */
export function MailSwitch() {
  const { t } = useTranslation('settings');
  const { available, address } = useNoticeSetting() ?? {};
  const [isAdding, setAdding] = useState(false);
  const stop = useStopNotices();
  if (!available && !address) return null;
  return (
    <Card>
      <SwitchRow
        icon="mail"
        title={t('mail.title')}
        text={address ?? t('mail.hint')}
        value={Boolean(address)}
        disabled={stop.isPending}
        onChange={(on) => (on ? setAdding(true) : stop.mutate())}
      />
      {isAdding && <AddressSheet onClose={() => setAdding(false)} />}
    </Card>
  );
}

/** Offers notices until they are taken or declined. `reason` is 'answers' or 'clients'. */
export function MailOffer({ reason }) {
  const { t } = useTranslation('settings');
  const { available, address } = useNoticeSetting() ?? {};
  const [isDeclined, setDeclined] = useAccountValue('mail-declined', false, { persist: true });
  const [isAdding, setAdding] = useState(false);
  if (isAdding) return <AddressSheet onClose={() => setAdding(false)} />;
  if (!available || address || isDeclined) return null;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconDisc name="mail" />
        <Text className="flex-1">{t(`mail.offer.${reason}`)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="grey"
          title={t('mail.decline')}
          className="grow"
          onPress={() => setDeclined(true)}
        />
        <Button small title={t('mail.accept')} className="grow" onPress={() => setAdding(true)} />
      </View>
    </Card>
  );
}
