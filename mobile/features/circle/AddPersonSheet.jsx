import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatIdentifier } from '../../../rules/identifier.js';
import { inviteInput, lookupInput } from '../../../rules/input/circle.js';
import { Button, FormError, FormField, Sheet } from '../../components';
import { useZodForm } from '../../hooks/useZodForm';
import { api } from '../../platform/api';
import { toast } from '../../platform/toast';
import { IdentifierForm } from '../sign-in/IdentifierForm';
import { invitationQuery, refreshCircle } from './queries';

function InviteCodeForm({ onDone }) {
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
  const queryClient = useQueryClient();

  async function lookUp(identifier) {
    await api.post('/connections/look-up', { identifier });
    refreshCircle(queryClient);
    onClose();
    toast(t('add.sent', { name: formatIdentifier(identifier) }));
  }

  return (
    <Sheet title={t('add.title')} onClose={onClose}>
      <IdentifierForm
        schema={lookupInput}
        label={t('add.identifier')}
        hint={t('add.hint')}
        action={t('add.send')}
        onSubmit={lookUp}
      />
      <InviteCodeForm onDone={onClose} />
    </Sheet>
  );
}
