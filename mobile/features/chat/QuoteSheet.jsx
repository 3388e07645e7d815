import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { quoteForm } from '#rules/input/quote.js';
import { limits } from '#rules/limits.js';
import { Button, Sheet } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { CurrencyField, deviceCurrency } from '#mobile/features/money/CurrencyField';
import { readAmount } from '#mobile/features/money/read-amount';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { newId } from '#mobile/platform/ids';
import { useSendQuote } from './queries';

const schema = quoteForm(readAmount);

export function QuoteSheet({ conversation, onClose }) {
  const { t } = useTranslation('chat');
  const sendQuote = useSendQuote(conversation.id);
  const [id] = useState(newId);
  const { control, formState, submit } = useZodForm(schema, {
    defaultValues: {
      description: '',
      amount: '',
      currency: conversation.currency ?? deviceCurrency(),
      validDays: '7',
    },
  });
  const { field: currency } = useController({ control, name: 'currency' });

  const send = submit(async (quote) => {
    await sendQuote({ ...quote, id });
    onClose();
  });

  return (
    <Sheet
      title={t('quote.send')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button
            icon="send"
            title={t('quote.send')}
            loading={formState.isSubmitting}
            onPress={send}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="description"
        label={t('quote.description')}
        placeholder={t('quote.descriptionHint')}
        max={limits.quoteDescription}
        multiline
      />
      <View className="flex-row items-start gap-3">
        <FormField
          control={control}
          name="amount"
          label={t('quote.amount')}
          inputMode="decimal"
          className="flex-1"
        />
        <CurrencyField value={currency.value} onChange={currency.onChange} className="min-w-28" />
      </View>
      <FormField
        control={control}
        name="validDays"
        label={t('quote.validDays')}
        hint={t('quote.validDaysHint', limits.quoteValidDays)}
        inputMode="numeric"
      />
    </Sheet>
  );
}
