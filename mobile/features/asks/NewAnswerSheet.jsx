import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newAnswerForm } from '#rules/input/ask.js';
import { limits } from '#rules/limits.js';
import { suggestCategories } from '#rules/search/suggest.js';
import { Sheet, Text } from '#mobile/components';
import { FormField } from '#mobile/components/TextField';
import { isSamePerson, useOwnReferrals } from '#mobile/entities/referral/own';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { ContactPicker } from '#mobile/features/referrals/ContactPicker';
import { besideContact, formValuesOf } from '#mobile/features/referrals/form-values.js';
import { Namesakes } from '#mobile/features/referrals/Namesakes';
import { RecommendByIdSheet } from '#mobile/features/referrals/RecommendByIdSheet';
import { ContactField, SharingFields, TradeField } from '#mobile/features/referrals/ReferralFields';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { deviceRegion } from '#mobile/platform/i18n';
import { newId } from '#mobile/platform/ids';
import { useAccount } from '#mobile/platform/session';
import { SendFooter } from './SendFooter';
import { useAnswering } from './useAnswering';

const typedFields = ['name', 'contact', 'line', 'text'];

/** Puts a referral on the server at once, since an answer must name it. Resolves to its id. */
function useReferralNow() {
  const { api, saved } = useAccount();
  const own = useOwnReferrals();
  const [id] = useState(newId);
  const { path, toBody, toRow } = savedKinds.referral;
  return async (values) => {
    const twin = own.find(
      (row) => row.id !== id && saved.known(row.id) && isSamePerson(row, values),
    );
    if (twin && !values.shared) return twin.id;
    const body = toBody({ ...values, note: twin?.note });
    const item = await api.put(`${path}/${twin?.id ?? id}`, body).catch(besideContact);
    await saved.learn(item.id, toRow(item));
    return item.id;
  };
}

/** Answers with someone whom the user has not entered yet. `typed` holds `name`, `contact`, `text`. */
export function NewAnswerSheet({ ask, typed, onSent, onClose }) {
  const { t } = useTranslation('asks');
  const { api } = useAccount();
  const { name: asker, send } = useAnswering(ask, onSent);
  const putReferral = useReferralNow();
  const [professional, setProfessional] = useState(null);
  const [start] = useState(() => ({
    ...formValuesOf({ ...typed, category: ask.category ?? suggestCategories(ask.text)[0] }),
    contact: typed.contact ?? '',
    line: typed.text ?? '',
  }));
  const { control, formState, getValues, setValue, submit } = useZodForm(
    newAnswerForm(deviceRegion()),
    { defaultValues: start },
  );
  const [name, contact] = useWatch({ control, name: ['name', 'contact'] });
  const fill = (field, value) => setValue(field, value, { shouldDirty: true });

  const finish = submit(async ({ line, ...values }) => {
    await send({ referralId: await putReferral(values), text: line }).catch((failure) => {
      throw Object.assign(failure, { field: undefined });
    });
    onClose();
  });

  async function recommendAndAnswer(values) {
    const recommendation = await api.post('/recommendations', values);
    const { line } = getValues();
    await send({ recommendationId: recommendation.id, text: line === values.text ? '' : line });
    return recommendation;
  }

  if (professional) {
    const { text, line, hired } = getValues();
    return (
      <RecommendByIdSheet
        professional={professional}
        draft={{ text: text || line, hired }}
        variation={{ action: t('answer.postAndSend'), send: recommendAndAnswer }}
        onClose={onClose}
      />
    );
  }

  const button = { title: t('answer.sendTo', { name: asker }), icon: 'paper-plane' };
  return (
    <Sheet
      title={t('answer.title', { name: asker })}
      dirty={
        typedFields.some((field) => formState.dirtyFields[field]) ||
        (!ask.code && start.line !== '')
      }
      footer={
        <SendFooter
          control={control}
          button={{ ...button, loading: formState.isSubmitting, onPress: finish }}
        />
      }
      onClose={onClose}
    >
      <Text variant="secondary">{t('answer.quote', { text: ask.text })}</Text>
      <ContactPicker chosen={contact} fill={fill} />
      <FormField
        control={control}
        name="name"
        label={t('referrals:sheet.name')}
        autoFocus={!start.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Namesakes name={name} onPick={setProfessional} />
      <ContactField control={control} />
      {!ask.category && <TradeField control={control} />}
      <FormField
        control={control}
        name="line"
        label={t('answer.line', { name: asker })}
        hint={t(ask.asksToConnect ? 'answer.connects' : 'answer.private', { name: asker })}
        max={limits.answerText}
      />
      <SharingFields control={control} privateHint={t('answer.staysPrivate', { name: asker })} />
    </Sheet>
  );
}
