import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { limits } from '#rules/limits.js';
import { spamReason } from '#rules/spam.js';
import { Notice, SwitchRow } from '#mobile/components';
import { FieldError } from '#mobile/components/TextField';
import { categoryOne, isSensitive } from '#mobile/entities/category/category';
import { useMe } from '#mobile/platform/session';

export function HiredField({ control }) {
  const { t } = useTranslation('recommendations');
  const { field, fieldState } = useController({ control, name: 'hired' });
  return (
    <View>
      <SwitchRow checkbox title={t('sheet.hired')} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error && t('sheet.hiredMissing')} />
    </View>
  );
}

/** Says before posting that a text would stay pending. */
export function SpamWarning({ control }) {
  const { t } = useTranslation('recommendations');
  const [text] = useDebounce(useWatch({ control, name: 'text' }), 600);
  const reason = text.trim().length >= limits.recommendationText.min && spamReason(text);
  return reason ? (
    <Notice tone="warning" icon="alert-circle" text={t(`waiting.text.${reason}`)} />
  ) : null;
}

/** Where one of `categories` is personal, says who will learn of it: 'circle' or 'circleAndLocal'. */
export function SensitiveNotice({ categories, audience }) {
  const { t } = useTranslation('recommendations');
  const { displayName: name } = useMe();
  const category = categories.filter(Boolean).find(isSensitive);
  if (!category) return null;
  const text = t(`sensitive.${audience}`, { name, ...categoryOne(category) });
  return <Notice tone="warning" icon="eye" text={text} />;
}
