import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serviceInput } from '#rules/input/professional.js';
import { limits } from '#rules/limits.js';
import { formatForTyping, formatPrice, priceUnits } from '#rules/money.js';
import { Button, Sheet } from '#mobile/components';
import { FormField, TextField } from '#mobile/components/TextField';
import { CurrencyField, deviceCurrency } from '#mobile/features/money/CurrencyField';
import { readAmount } from '#mobile/features/money/read-amount';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { currentLocale } from '#mobile/platform/i18n';
import { Choices } from './Choices';
import { ListCard } from './ListCard';

function ServiceSheet({ item, items, onDone, onClose }) {
  const { t } = useTranslation('editor');
  const blank = { name: '', currency: items.at(-1)?.currency ?? deviceCurrency(), unit: 'fixed' };
  const form = useZodForm(serviceInput, { defaultValues: item ?? blank });
  const savedPrice = item ? formatForTyping(item.price, item.currency, currentLocale()) : '';
  const [typedPrice, setTypedPrice] = useState(savedPrice);
  const { currency, unit } = form.watch();
  const { errors, isDirty } = form.formState;
  const price = readAmount(typedPrice, currency);
  const choose = (name) => (value) => form.setValue(name, value, { shouldDirty: true });

  function finish() {
    form.setValue('price', price.amount);
    return form.submit(onDone)();
  }

  function typePrice(text) {
    setTypedPrice(text);
    form.clearErrors('price');
  }

  return (
    <Sheet
      title={t(item ? 'services.edit' : 'services.add')}
      dirty={isDirty || typedPrice !== savedPrice}
      onClose={onClose}
      footer={<Button title={t('common:done')} onPress={finish} />}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('services.name')}
        placeholder={t('services.nameExample')}
        max={limits.serviceName}
      />
      <View className="flex-row items-start gap-3">
        <TextField
          className="flex-1"
          label={t('services.price')}
          inputMode="decimal"
          value={typedPrice}
          onChangeText={typePrice}
          error={errors.price && (price.error ?? errors.price.message)}
        />
        <CurrencyField className="min-w-28" value={currency} onChange={choose('currency')} />
      </View>
      <Choices
        label={t('services.unit')}
        options={priceUnits.map((value) => ({ value, title: t(`services.units.${value}`) }))}
        value={unit}
        onChange={choose('unit')}
      />
    </Sheet>
  );
}

export function ServicesCard({ form }) {
  const { t } = useTranslation('editor');
  return (
    <ListCard
      title={t('services.title')}
      emptyText={t('services.empty')}
      addTitle={t('services.add')}
      items={form.values.services}
      max={limits.services}
      error={form.errors.services}
      describe={(service) => ({
        icon: 'pricetag',
        title: service.name,
        text: formatPrice(service, currentLocale()),
      })}
      ItemSheet={ServiceSheet}
      onChange={(services) => form.change({ services })}
    />
  );
}
