import { Button, Sheet } from '#mobile/components';
import { NameField, useNameForm } from './NameField';

/** Asks for a list's name, and closes once `onName` has taken it. */
export function NameSheet({ title, action, initial, onName, onClose }) {
  const form = useNameForm((name) => onName(name).then(onClose), initial);
  return (
    <Sheet
      title={title}
      dirty={form.isEdited}
      footer={<Button title={action} onPress={form.submit} />}
      onClose={onClose}
    >
      <NameField form={form} autoFocus />
    </Sheet>
  );
}
