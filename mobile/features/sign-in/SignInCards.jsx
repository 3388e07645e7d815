import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIdentifier } from '#rules/identifier.js';
import { requestCodeInput } from '#rules/input/account.js';
import { Card, LegalLinks, Notice, Text } from '#mobile/components';
import { useConfig, useSignInWays } from '#mobile/hooks/useConfig';
import { useSession } from '#mobile/platform/session';
import { requestCode, signInWithCode } from './calls';
import { CodeForm } from './CodeForm';
import { IdentifierForm, keyboards } from './IdentifierForm';
import { SampleAccounts } from './SampleAccounts';

/** Asks for a phone number or address, then for the code that went to `sentTo`. */
export function SignInCards({ sentTo, onSentToChange }) {
  const { t } = useTranslation('sign-in');
  const sample = useConfig().data?.sample;
  const { kinds } = useSignInWays();
  const onlyKind = kinds.length === 1 ? kinds[0] : null;
  const expired = useSession((session) => session.expired);
  const [lastTried, setLastTried] = useState('');

  async function sendCode(identifier) {
    await requestCode(identifier);
    setLastTried(formatIdentifier(identifier));
    onSentToChange(identifier);
  }

  async function enterAsSample(identifier) {
    if (!sample.code) return sendCode(identifier);
    await requestCode(identifier);
    await signInWithCode(identifier, sample.code);
  }

  if (sentTo) {
    return (
      <Card className="gap-2">
        <Text variant="title">{t('code.title')}</Text>
        <CodeForm
          sentTo={sentTo}
          onVerify={(code) => signInWithCode(sentTo, code)}
          onResend={() => requestCode(sentTo)}
          onBack={() => onSentToChange(null)}
        />
      </Card>
    );
  }

  return (
    <>
      {expired && <Notice tone="warning" text={t('common:errors.signedOut')} />}
      <Card>
        <IdentifierForm
          schema={requestCodeInput}
          initial={lastTried}
          label={t(`identifier.${onlyKind ?? 'label'}`)}
          hint={t('identifier.hint')}
          {...(onlyKind === 'phone' ? keyboards.phone : { autoComplete: 'username' })}
          action={t('identifier.send')}
          onSubmit={sendCode}
        />
      </Card>
      {sample && <SampleAccounts sample={sample} onChoose={enterAsSample} />}
      <View>
        <Text variant="caption" className="text-center">
          {t('settings:legal.agree')}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}
