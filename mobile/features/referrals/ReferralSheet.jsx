import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { referralForm } from '#rules/input/referral.js';
import { joinNotes } from '#rules/notes.js';
import { Button, Notice, Sheet } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { useSavedActions } from '#mobile/entities/saved/useSavedActions';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { haptics } from '#mobile/platform/haptics';
import { deviceRegion } from '#mobile/platform/i18n';
import { useOffline } from '#mobile/platform/reachability';
import { useAccount } from '#mobile/platform/session';
import { toast, toastError } from '#mobile/platform/toast';
import { ContactPicker } from './ContactPicker';
import { besideContact, formValuesOf } from './form-values.js';
import { Namesakes } from './Namesakes';
import { RecommendByIdSheet } from './RecommendByIdSheet';
import { ContactField, SharingFields, TradeField } from './ReferralFields';
import { WhyUnseen } from './ReferralState';
import { SharedSheet } from './SharedSheet';
import { useSaveReferral } from './useSaveReferral';

const typedFields = ['name', 'contact', 'note', 'text'];

/**
 * "Add someone I trust", or with an `id`, the editing of that referral. `initial` holds values to
 * start from. A `brief` sheet closes once it has saved, for entering several in a row.
 */
export function ReferralSheet({ id, initial, brief = false, onClose }) {
  const { t } = useTranslation('referrals');
  const { saved } = useAccount();
  const { save: saveProfile } = useSavedActions();
  const { seen, isNew, latest, save } = useSaveReferral(id);
  const offline = useOffline();
  const [next, setNext] = useState(null);
  const { control, formState, getValues, setValue, submit } = useZodForm(
    referralForm(deviceRegion()),
    {
      defaultValues: formValuesOf({ ...seen, ...initial }),
    },
  );
  const [name, contact, shared] = useWatch({ control, name: ['name', 'contact', 'shared'] });
  const fill = (field, value) =>
    setValue(field, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });

  const finish = submit(async (values) => {
    const wasTold = await save(values).catch(besideContact);
    haptics.success();
    if (wasTold && !brief) return setNext({ isShared: true });
    if (isNew && !brief) toast(t('sheet.saved', { name: values.name }));
    onClose();
  });

  function keepPrivate() {
    setValue('shared', false);
    return finish();
  }

  function takeProfile(professional) {
    const { note, text, hired } = getValues();
    const row = { professionalId: professional.id, available: true, professional, note };
    const kept = saved.get(professional.id);
    if (kept) saved.edit(kept, { note: joinNotes(kept.note, note) }).catch(toastError);
    else saveProfile(savedKinds.professional.toRow(row));
    if (shared) return setNext({ professional, draft: { text, hired } });
    toast(t('sheet.saved', { name: professional.displayName }));
    onClose();
  }

  if (next?.professional) return <RecommendByIdSheet {...next} onClose={onClose} />;
  if (next?.isShared && latest) return <SharedSheet referral={latest} onClose={onClose} />;

  const isSharing = shared && !seen.shared;
  const footer = (
    <>
      {offline && shared ? (
        <Notice tone="warning" icon="cloud-offline" text={t('sheet.offline')} />
      ) : null}
      {!(offline && shared) && <FormError control={control} />}
      {offline && isSharing ? (
        <Button title={t('sheet.keepPrivate')} onPress={keepPrivate} />
      ) : (
        <Button
          title={t(isSharing ? 'sheet.share' : 'sheet.save')}
          loading={formState.isSubmitting}
          onPress={finish}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={isNew ? t('add') : t('sheet.editTitle', { name: seen.name })}
      dirty={typedFields.some((field) => formState.dirtyFields[field])}
      footer={footer}
      onClose={onClose}
    >
      {isNew && <ContactPicker chosen={contact} fill={fill} />}
      <FormField
        control={control}
        name="name"
        label={t('sheet.name')}
        placeholder={t('sheet.namePlaceholder')}
        autoFocus={isNew && !initial?.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      {isNew && <Namesakes name={name} onPick={takeProfile} />}
      <TradeField control={control} />
      <ContactField control={control} id={seen.id} />
      {seen.barredBy === 'professional' ? (
        <WhyUnseen referral={seen} />
      ) : (
        <SharingFields control={control} />
      )}
      {!brief && <FormField control={control} name="note" label={t('sheet.note')} />}
    </Sheet>
  );
}
