import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { currencyCodes } from '#rules/currencies.js';
import { isCurrency } from '#rules/money.js';
import { Chip, SearchBox, Sheet, Text } from '#mobile/components';
import { SelectField } from '#mobile/components/SelectField';
import { currencyOfRegion } from './region-currency.js';

const COMMON = ['EUR', 'GBP', 'USD', 'CHF'];

// A browser tells its region, and no currency.
export const deviceCurrency = () =>
  getLocales()
    .map(({ currencyCode, regionCode }) => currencyCode ?? currencyOfRegion(regionCode))
    .find(isCurrency) ?? COMMON[0];

function CurrencySheet({ value, onPick, onClose }) {
  const { t } = useTranslation('money');
  const [search, setSearch] = useState('');
  const codes = [...new Set([value, deviceCurrency(), ...COMMON, ...currencyCodes])].filter(
    (code) => code.includes(search.trim().toUpperCase()),
  );
  return (
    <Sheet tall title={t('chooseCurrency')} onClose={onClose}>
      <SearchBox onCard value={search} onChangeText={setSearch} placeholder={t('searchCurrency')} />
      <View role="radiogroup" aria-label={t('currency')} className="flex-row flex-wrap gap-x-2">
        {codes.map((code) => (
          <Chip
            key={code}
            role="radio"
            title={code}
            selected={code === value}
            onPress={() => onPick(code)}
          />
        ))}
      </View>
      {codes.length === 0 && <Text variant="secondary">{t('noCurrency')}</Text>}
    </Sheet>
  );
}

export function CurrencyField({ value, onChange, className }) {
  const { t } = useTranslation('money');
  const [choosing, setChoosing] = useState(false);
  function pick(code) {
    onChange(code);
    setChoosing(false);
  }
  return (
    <>
      <SelectField
        label={t('currency')}
        value={value}
        className={className}
        onPress={() => setChoosing(true)}
      />
      {choosing && <CurrencySheet value={value} onPick={pick} onClose={() => setChoosing(false)} />}
    </>
  );
}
