import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inviteInput } from '#rules/input/circle.js';
import { Button, Sheet } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { LookupForm } from './LookupForm';
import { invitationQuery } from './queries';

function InviteCodeForm({ onEdited, onDone }) {
  const { t } = useTranslation('circle');
  const queryClient = useQueryClient();
  const { control, formState, submit } = useZodForm(inviteInput, { defaultValues: { code: '' } });
  const open = submit(async ({ code }) => {
    // Fetched first, so that a mistyped code is refused beside its field.
    await queryClient.fetchQuery(invitationQuery(code));
    onDone();
    router.push(`/invite/${code}`);
  });
  return (
    <View className="gap-3 border-t border-line pt-4">
      <FormField
        control={control}
        name="code"
        label={t('add.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onEdited={onEdited}
        onSubmitEditing={open}
      />
      <FormError control={control} />
      <Button
        variant="outlined"
        title={t('add.open')}
        loading={formState.isSubmitting}
        onPress={open}
      />
    </View>
  );
}

export function AddPersonSheet({ onClose }) {
  const { t } = useTranslation('circle');
  const [typed, setTyped] = useState({});
  const track = (name) => (text) => setTyped({ ...typed, [name]: text.trim() });
  return (
    <Sheet title={t('add.title')} dirty={Object.values(typed).some(Boolean)} onClose={onClose}>
      <LookupForm onEdited={track('identifier')} onSent={onClose} />
      <InviteCodeForm onEdited={track('code')} onDone={onClose} />
    </Sheet>
  );
}
