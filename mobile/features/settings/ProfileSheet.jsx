import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameInput } from '#rules/input/account.js';
import { limits } from '#rules/limits.js';
import { Button, Sheet } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { useHome } from '#mobile/entities/place/useHome';
import { refreshTrust } from '#mobile/entities/trust/refresh';
import { PlaceField } from '#mobile/features/places/PlaceField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { useMe } from '#mobile/platform/session';
import { changeMe, homeFields } from './account';
import { PhotoChoice } from './PhotoField';

export function ProfileSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const me = useMe();
  const home = useHome();
  const [newHome, setNewHome] = useState(null);
  // A Media record, null for no photo, or undefined while it is unchanged.
  const [photo, setPhoto] = useState();
  const { control, formState, submit } = useZodForm(nameInput, {
    defaultValues: { displayName: me.displayName },
  });

  const save = submit(async (name) => {
    // Only what was edited is sent, so that another device's changes stay.
    await changeMe({
      ...(formState.isDirty && name),
      ...(newHome && homeFields(newHome)),
      ...(photo !== undefined && { photoId: photo?.id ?? null }),
    });
    refreshTrust(queryClient);
    onClose();
  });

  return (
    <Sheet
      title={t('profile.edit')}
      dirty={formState.isDirty || newHome !== null || photo !== undefined}
      onClose={onClose}
      footer={<Button title={t('common:save')} loading={formState.isSubmitting} onPress={save} />}
    >
      <FormError control={control} />
      <PhotoChoice
        photoUrl={photo === undefined ? me.photoUrl : photo?.localUri}
        onChange={setPhoto}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <PlaceField
        label={t('profile.home')}
        hint={t('profile.homeHint', {
          perDay: limits.homeChangesPerDay,
          perMonth: limits.homeChangesIn30Days,
        })}
        value={newHome ?? home}
        onChange={setNewHome}
      />
    </Sheet>
  );
}
