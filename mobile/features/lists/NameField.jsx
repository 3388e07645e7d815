import { useTranslation } from 'react-i18next';
import { listNameInput } from '#rules/input/list.js';
import { limits } from '#rules/limits.js';
import { FormError, FormField } from '#mobile/components/TextField';
import { useZodForm } from '#mobile/hooks/useZodForm';

/** `onName` gets the tidied name. `isEdited` says that closing now would lose something. */
export function useNameForm(onName, initial = '') {
  const form = useZodForm(listNameInput, { defaultValues: { name: initial } });
  const submit = form.submit(({ name }) => onName(name));
  return { control: form.control, submit, isEdited: form.watch('name').trim() !== initial };
}

export function NameField({ form, ...props }) {
  const { t } = useTranslation('lists');
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('name')}
        placeholder={t('placeholder')}
        max={limits.listName}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...props}
      />
      <FormError control={form.control} />
    </>
  );
}
