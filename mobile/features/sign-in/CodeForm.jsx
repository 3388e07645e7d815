import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIdentifier } from '#rules/identifier.js';
import { codeInput } from '#rules/input/account.js';
import { Button, ErrorNotice, Notice, Text } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { useConfig, useSignInWays } from '#mobile/hooks/useConfig';
import { useZodForm } from '#mobile/hooks/useZodForm';

const digits = { textAlign: 'center', fontSize: 22, fontWeight: '600', letterSpacing: 8 };

/** Takes the one-time code, and sends it as soon as all its digits are there. */
export function CodeForm({ sentTo, onVerify, onResend, onBack }) {
  const { t } = useTranslation('sign-in');
  const sample = useConfig().data?.sample;
  const { onConsole } = useSignInWays();
  const { control, formState, reset, submit } = useZodForm(codeInput, {
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const resend = useMutation({ mutationFn: onResend, onSuccess: () => reset() });

  function verify() {
    if (formState.isSubmitting) return;
    resend.reset();
    submit(({ code }) => onVerify(code))();
  }

  return (
    <View className="gap-3">
      <Text>
        {t(onConsole ? 'code.printedFor' : 'code.sentTo')}{' '}
        <Text weight="semibold" tone="heading">
          {formatIdentifier(sentTo)}
        </Text>
      </Text>
      {onConsole && <Notice text={t('code.onConsole')} />}
      {sample && <Notice text={t(sample.code ? 'code.demo' : 'code.demoPrinted', sample)} />}
      <FormField
        autoFocus
        control={control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={digits}
        onEdited={(code) => codeInput.safeParse({ code }).success && verify()}
        onSubmitEditing={verify}
      />
      <FormError control={control} />
      {resend.isSuccess && (
        <Notice tone="success" text={t(onConsole ? 'code.reprinted' : 'code.resent')} />
      )}
      <ErrorNotice error={resend.error} />
      <Button title={t('code.verify')} loading={formState.isSubmitting} onPress={verify} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          small
          variant="plain"
          title={t('code.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          small
          variant="plain"
          title={t(sentTo.includes('@') ? 'code.changeAddress' : 'code.changeNumber')}
          onPress={onBack}
        />
      </View>
    </View>
  );
}
