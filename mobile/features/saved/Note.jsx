import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { savedNoteInput } from '#rules/input/saved.js';
import { limits } from '#rules/limits.js';
import { Button, Icon, RowLink, Tappable, Text } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { noteDraftName } from '#mobile/entities/saved/lost-texts.js';
import { useSavedActions } from '#mobile/entities/saved/useSavedActions';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { useZodForm } from '#mobile/hooks/useZodForm';

function NoteForm({ row, draft, onDraft, onClose }) {
  const { t } = useTranslation('saved');
  const { edit } = useSavedActions();
  const form = useZodForm(savedNoteInput, {
    defaultValues: { note: draft.text },
    mode: 'onChange',
  });
  const save = form.submit(async ({ note }) => {
    await edit({ ...row, note: draft.was }, { note });
    onClose();
  });
  return (
    <View className="my-1 w-full gap-2">
      <FormField
        control={form.control}
        name="note"
        label={t('note.label')}
        hint={t('note.hint')}
        placeholder={t('note.placeholder')}
        max={limits.savedNote}
        multiline
        autoFocus={draft.text === draft.was}
        onEdited={(text) => onDraft({ ...draft, text })}
      />
      <FormError control={form.control} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button small variant="grey" title={t('common:cancel')} onPress={onClose} />
        <Button small title={t('note.save')} onPress={save} />
      </View>
    </View>
  );
}

/** The note being typed. It outlives the row, which the list reuses as it scrolls, and the app. */
export const useNoteDraft = (id) => useAccountValue(noteDraftName(id), null, { persist: true });

/** A row's note, edited in place. */
export function Note({ row, name, onEdit }) {
  const { t } = useTranslation('saved');
  const { id, note } = row;
  const [draft, setDraft] = useNoteDraft(id);

  if (draft) {
    return (
      <NoteForm
        key={id}
        row={row}
        draft={draft}
        onDraft={setDraft}
        onClose={() => setDraft(null)}
      />
    );
  }

  function startEditing() {
    setDraft({ text: note, was: note });
    onEdit();
  }

  if (!note) {
    return (
      <RowLink
        icon="create-outline"
        title={t('note.add')}
        label={t('note.addFor', { name })}
        onPress={startEditing}
      />
    );
  }
  return (
    <Tappable
      label={t('note.editFor', { name, note })}
      onPress={startEditing}
      className="my-1 min-h-touch w-full flex-row items-center gap-2 rounded-control bg-fill px-3 py-2"
    >
      <Text variant="secondary" tone="body" className="flex-1">
        {note}
      </Text>
      <Icon name="create-outline" size={18} />
    </Tappable>
  );
}
