import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recommendationInput } from '#rules/input/recommendation.js';
import { limits } from '#rules/limits.js';
import { Button, Chip, Notice, Sheet, Text } from '#mobile/components';
import { FieldError, FormError, FormField } from '#mobile/components/TextField';
import { categoriesOf } from '#mobile/entities/category/category';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { confirm } from '#mobile/platform/dialog';
import { haptics } from '#mobile/platform/haptics';
import { i18n } from '#mobile/platform/i18n';
import { toast } from '#mobile/platform/toast';
import { PendingReasons } from './PendingReasons';
import { checkText, useRecommend } from './queries';
import { HiredField, SensitiveNotice, SpamWarning } from './WordsFields';

// The API also takes a chat as evidence; the sheet insists on the confirmation.
const confirmedInput = recommendationInput.extend({
  hired: recommendationInput.shape.hired.refine(Boolean),
});

function ServiceField({ control, names }) {
  const { t } = useTranslation('recommendations');
  const { field, fieldState } = useController({ control, name: 'serviceName' });
  const { error } = fieldState;
  return (
    <View className="gap-1">
      <Text variant="label">{t('sheet.service')}</Text>
      <View
        role="radiogroup"
        aria-label={t('sheet.service')}
        className="flex-row flex-wrap gap-x-2"
      >
        {names.map((name) => (
          <Chip
            key={name}
            role="radio"
            lines={3}
            title={name}
            selected={name === field.value}
            onPress={() => field.onChange(name)}
          />
        ))}
      </View>
      <FieldError message={error && (field.value ? error.message : t('sheet.serviceMissing'))} />
    </View>
  );
}

/** Only the server knows every reason to hold a text, so it is asked before anything is replaced. */
async function confirmIfHeld(values, earlier) {
  const reason = await checkText(values);
  if (!reason) return true;
  const t = i18n.getFixedT(null, 'recommendations');
  const cost = earlier?.state === 'verified' && t('held.replaces');
  return confirm({
    title: t('held.title'),
    message: [t(`waiting.text.${reason}`), cost].filter(Boolean).join(' '),
    confirmLabel: t('held.post'),
    cancelLabel: t('held.edit'),
    destructive: Boolean(cost),
  });
}

/** After posting one that has to wait. Its wait may end while this is open. */
function WaitingSheet({ recommendation, onClose }) {
  const { t } = useTranslation('recommendations');
  const isPending = recommendation.state === 'pending';
  return (
    <Sheet
      title={t(isPending ? 'sheet.pendingTitle' : `state.${recommendation.state}`)}
      onClose={onClose}
      footer={
        <Button
          variant={isPending ? 'grey' : 'filled'}
          title={t('common:done')}
          onPress={onClose}
        />
      }
    >
      {isPending && <PendingReasons recommendation={recommendation} />}
      {recommendation.state === 'verified' && <Notice tone="success" text={t('sheet.posted')} />}
    </Sheet>
  );
}

/**
 * `draft` holds values that were typed elsewhere. A `variation` may give its own `title`, `action`
 * and way to `send`, and parts to show `above` and `below` the fields.
 */
export function RecommendSheet({ profile, draft, variation = {}, onClose }) {
  const { t } = useTranslation('recommendations');
  const recommend = useRecommend(variation.send);
  const [earlier] = useState(profile.myRecommendation);
  const names = [...new Set(profile.services.map(({ name }) => name))];
  const onlyName = names.length === 1 ? names[0] : '';
  const start = { serviceName: earlier?.serviceName, text: earlier?.text, ...draft };
  const { control, formState, submit } = useZodForm(confirmedInput, {
    defaultValues: {
      professionalId: profile.id,
      serviceName: names.includes(start.serviceName) ? start.serviceName : onlyName,
      text: start.text ?? '',
      hired: start.hired ?? false,
    },
  });

  const post = submit(async (values) => {
    if (!(await confirmIfHeld(values, earlier))) return;
    const { state } = await recommend.mutateAsync(values);
    haptics.success();
    if (state !== 'verified') return;
    toast(t('sheet.posted'));
    onClose();
  });

  if (recommend.data?.state === 'pending') {
    const isLoaded = profile.myRecommendation?.id === recommend.data.id;
    const posted = isLoaded ? profile.myRecommendation : recommend.data;
    return <WaitingSheet recommendation={posted} onClose={onClose} />;
  }

  const footer = (
    <>
      <FormError control={control} />
      <Button
        title={variation.action ?? t('sheet.post')}
        loading={formState.isSubmitting}
        onPress={post}
      />
    </>
  );
  return (
    <Sheet
      title={variation.title ?? t('sheet.title', { name: profile.displayName })}
      dirty={Boolean(formState.dirtyFields.text || (draft?.text && !variation.send))}
      footer={footer}
      onClose={onClose}
    >
      {variation.above}
      {earlier && <Notice text={t('sheet.replaces')} />}
      <SensitiveNotice categories={categoriesOf(profile)} audience="circleAndLocal" />
      <ServiceField control={control} names={names} />
      <FormField
        multiline
        control={control}
        name="text"
        label={t('sheet.text')}
        placeholder={t('sheet.placeholder')}
        hint={t('sheet.audience')}
        max={limits.recommendationText.max}
      />
      <SpamWarning control={control} />
      <HiredField control={control} />
      {variation.below}
    </Sheet>
  );
}
