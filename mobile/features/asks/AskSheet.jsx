import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { fold } from '#rules/fold.js';
import { askInput } from '#rules/input/ask.js';
import { limits } from '#rules/limits.js';
import { Notice, Sheet } from '#mobile/components';
import { FormField } from '#mobile/components/TextField';
import { categoryName, categoryOne, isSensitive } from '#mobile/entities/category/category';
import { useFriends } from '#mobile/entities/person/friends';
import { TradeField } from '#mobile/features/referrals/ReferralFields';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { api } from '#mobile/platform/api';
import { haptics } from '#mobile/platform/haptics';
import { newId } from '#mobile/platform/ids';
import { AlreadyTrusted } from './AlreadyTrusted';
import { AudienceField } from './AudienceField';
import { showAsk } from './open';
import { useAskChange } from './queries';
import { SendFooter } from './SendFooter';
import { withTrade } from './wording';

/** A question that could be sent as it is. A search that only names the trade adds nothing to it. */
function firstWords(t, category, search) {
  if (!category && !search) return '';
  const names = category ? `${categoryName(category)} ${categoryOne(category).accusative}` : '';
  const addsSomething = search && !fold(names).includes(fold(search));
  const question = withTrade('sheet.question', category);
  return addsSomething ? `${question} ${t('sheet.about', { search })}` : question;
}

export function AskSheet({ category: startCategory = null, search, friend, onClose }) {
  const { t } = useTranslation('asks');
  // What was typed outlives a look at a profile, and a restart.
  const [draft, setDraft] = useAccountValue('ask-draft', null, { persist: true });
  const [start] = useState(() =>
    draft && (!startCategory || draft.category === startCategory)
      ? draft
      : { id: newId(), text: firstWords(t, startCategory, search), category: startCategory },
  );
  const { control, formState, getValues, setValue, submit } = useZodForm(askInput, {
    defaultValues: start,
  });
  const category = useWatch({ control, name: 'category' });
  const [picked, setPicked] = useState(friend ? [friend] : start.picked);
  const hasCircle = useFriends('').data?.pages[0].total !== 0;
  const isPrivate = Boolean(category) && isSensitive(category);
  const audience = picked ?? (isPrivate ? [] : 'everyone');
  const isLinkOnly = !hasCircle || audience.length === 0;
  const sending = useAskChange((ask) => api.post('/asks', ask));
  useEffect(() => {
    setDraft((kept) => kept && { ...kept, category, picked });
  }, [setDraft, category, picked]);

  function close() {
    setDraft(null);
    onClose();
  }

  const send = submit(async (values) => {
    const to = audience === 'everyone' ? undefined : audience.map(({ id }) => id);
    const ask = await sending.mutateAsync({ ...values, to }).catch((failure) => {
      // Once the user has been told so, changed words can go as an ask of their own.
      if (failure.code === 'ask_already_sent') setValue('id', newId());
      throw failure;
    });
    haptics.success();
    close();
    showAsk(ask);
  });

  const title = t(isLinkOnly ? 'sheet.getLink' : 'sheet.send');
  return (
    <Sheet
      title={t('offer')}
      dirty={Boolean(draft?.text)}
      footer={
        <SendFooter
          control={control}
          button={{ title, icon: 'paper-plane', loading: formState.isSubmitting, onPress: send }}
        />
      }
      onClose={close}
    >
      <FormField
        multiline
        autoFocus={!start.text}
        control={control}
        name="text"
        label={t('sheet.text')}
        placeholder={t('sheet.placeholder')}
        max={limits.askText.max}
        onEdited={(text) => setDraft({ ...getValues(), text, picked })}
      />
      <TradeField control={control} label={t('sheet.trade')} clearLabel={t('sheet.noTrade')} />
      {category && <AlreadyTrusted category={category} onLeave={onClose} />}
      {isPrivate && <Notice tone="warning" icon="eye" text={t('sheet.sensitive')} />}
      {hasCircle ? (
        <AudienceField value={audience} onChange={setPicked} />
      ) : (
        <Notice text={t('sheet.noCircle')} />
      )}
    </Sheet>
  );
}
