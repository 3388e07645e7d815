import { View } from 'react-native';
import { Button } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { deviceRegion } from '#mobile/platform/i18n';

export const keyboards = {
  identifier: { inputMode: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};

/** One field, `name` in `schema`. `onSubmit` gets the number or address in its one true spelling. */
export function IdentifierForm({
  schema,
  name = 'identifier',
  initial = '',
  action,
  variant,
  onSubmit,
  ...fieldProps
}) {
  const { control, formState, submit } = useZodForm(schema, {
    defaultValues: { [name]: initial, region: deviceRegion() },
  });
  const send = submit((input) => onSubmit(input[name].value));
  return (
    <View className="gap-3">
      <FormField
        control={control}
        name={name}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formState.isSubmitting ? undefined : send}
        {...keyboards[name]}
        {...fieldProps}
      />
      <FormError control={control} />
      <Button variant={variant} title={action} loading={formState.isSubmitting} onPress={send} />
    </View>
  );
}
