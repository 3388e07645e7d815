import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { readContact } from '#rules/input/referral.js';
import { limits } from '#rules/limits.js';
import { IconButton, Notice, SwitchRow } from '#mobile/components';
import { SelectField } from '#mobile/components/SelectField';
import { FormField } from '#mobile/components/TextField';
import { categoryIcon, categoryName } from '#mobile/entities/category/category';
import { CategoryPicker } from '#mobile/entities/category/CategoryPicker';
import { useSuggestedCategories } from '#mobile/entities/category/useSuggestedCategories';
import { isSamePerson, useOwnReferrals } from '#mobile/entities/referral/own';
import {
  HiredField,
  SensitiveNotice,
  SpamWarning,
} from '#mobile/features/recommendations/WordsFields';
import { deviceRegion } from '#mobile/platform/i18n';

/** Follows what is typed, as in "Dave the plumber", until the user chooses. With `clearLabel` it can be emptied. */
export function TradeField({ control, label, clearLabel }) {
  const { t } = useTranslation('referrals');
  const { field, fieldState } = useController({ control, name: 'category' });
  const { value, onChange } = field;
  const [isChosen, setChosen] = useState(Boolean(value));
  const [picking, setPicking] = useState(false);
  const typed = useWatch({ control, name: ['name', 'text', 'note'] });
  const [suggested] = useSuggestedCategories(isChosen ? '' : typed.join(' '));
  useEffect(() => {
    if (suggested && !isChosen) onChange(suggested);
  }, [suggested, isChosen, onChange]);

  function choose(id) {
    setChosen(true);
    setPicking(false);
    onChange(id);
  }

  return (
    <View className="flex-row items-end gap-2">
      <SelectField
        className="flex-1"
        label={label ?? t('sheet.trade')}
        value={value && categoryName(value)}
        icon={value ? categoryIcon(value) : undefined}
        placeholder={t('sheet.tradePlaceholder')}
        error={fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      {clearLabel && value ? (
        <IconButton
          icon="close"
          variant="grey"
          label={clearLabel}
          className="mb-0.5"
          onPress={() => choose(null)}
        />
      ) : null}
      {picking && (
        <CategoryPicker
          title={t('sheet.trade')}
          selected={value}
          onPick={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

export function ContactField({ control, id }) {
  const { t } = useTranslation('referrals');
  const [typed, shared] = useWatch({ control, name: ['contact', 'shared'] });
  const contact = readContact(typed, deviceRegion());
  const twin = useOwnReferrals().find(
    (other) => !contact.issue && other.id !== id && isSamePerson(other, contact),
  );
  const isReplaced = twin?.shared && twin.phone && shared;
  return (
    <>
      <FormField
        control={control}
        name="contact"
        label={t('sheet.contact')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        keyboardType="numbers-and-punctuation"
      />
      {twin && (
        <Notice text={t(isReplaced ? 'sheet.twinShared' : 'sheet.twin', { name: twin.name })} />
      )}
    </>
  );
}

/** "Tell my circle", and under it what a recommendation takes. */
export function SharingFields({ control, privateHint }) {
  const { t } = useTranslation('referrals');
  const { field } = useController({ control, name: 'shared' });
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <SwitchRow
        icon="people"
        title={t('sheet.tell')}
        text={field.value ? t('sheet.audience') : (privateHint ?? t('sheet.tellHint'))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <>
          <SensitiveNotice categories={[category]} audience="circle" />
          <FormField
            multiline
            control={control}
            name="text"
            label={t('recommendations:sheet.text')}
            placeholder={t('recommendations:sheet.placeholder')}
            max={limits.recommendationText.max}
          />
          <SpamWarning control={control} />
          <HiredField control={control} />
        </>
      )}
    </>
  );
}
