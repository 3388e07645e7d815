import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameInput } from '#rules/input/account.js';
import { Card, ErrorNotice, Notice } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { ContactSuggestions } from '#mobile/features/circle/ContactSuggestions';
import { InviteCard } from '#mobile/features/circle/InviteCard';
import { LookupForm } from '#mobile/features/circle/LookupForm';
import { Requests } from '#mobile/features/circle/Requests';
import { PlaceField } from '#mobile/features/places/PlaceField';
import { changeMe, homeFields } from '#mobile/features/settings/account';
import { PhotoField } from '#mobile/features/settings/PhotoField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { useMe } from '#mobile/platform/session';
import { Step } from './Step';

export function NameStep({ position, suggestedName = '', onNext }) {
  const { t } = useTranslation('settings');
  const { control, formState, submit } = useZodForm(nameInput, {
    defaultValues: { displayName: useMe().displayName || suggestedName },
  });
  const save = submit(async (name) => {
    await changeMe(name);
    onNext();
  });
  return (
    <Step topic="name" {...position} next={{ loading: formState.isSubmitting, onPress: save }}>
      <Card className="gap-3">
        <FormField
          autoFocus
          control={control}
          name="displayName"
          label={t('profile.name')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="next"
          onSubmitEditing={save}
        />
        <FormError control={control} />
      </Card>
    </Step>
  );
}

export function PhotoStep({ position, onNext }) {
  const { t } = useTranslation('onboarding');
  const title = useMe().photoUrl ? t('common:continue') : t('photo.skip');
  return (
    <Step topic="photo" {...position} next={{ title, onPress: onNext }}>
      <Card padded={false} className="p-6">
        <PhotoField size={144} />
      </Card>
    </Step>
  );
}

export function HomeStep({ position, home, onHomeChange, onNext }) {
  const { t } = useTranslation('onboarding');
  const [tried, setTried] = useState(false);
  return (
    <Step topic="home" {...position} next={{ onPress: home ? onNext : () => setTried(true) }}>
      <Card>
        <PlaceField
          label={t('settings:profile.home')}
          value={home}
          onChange={onHomeChange}
          error={tried && !home ? t('home.missing') : undefined}
        />
      </Card>
      <Notice icon="lock-closed" text={t('home.privacy')} />
    </Step>
  );
}

/** Saving the home is what completes an account, which the step after this one needs. */
export function CircleStep({ position, home, isLast, onNext }) {
  const { t } = useTranslation('onboarding');
  const finish = useMutation({ mutationFn: () => changeMe(homeFields(home)), onSuccess: onNext });
  const next = {
    title: t(isLast ? 'finish' : 'common:continue'),
    loading: finish.isPending,
    onPress: () => finish.mutate(),
  };
  return (
    <Step topic="circle" {...position} next={next}>
      <ErrorNotice error={finish.error} />
      <Requests direction="incoming" />
      <ContactSuggestions explain />
      <InviteCard />
      <Card>
        <LookupForm variant="outlined" />
      </Card>
      <Requests direction="sent" />
    </Step>
  );
}
