import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { savedNoteInput } from '#rules/input/saved.js';
import { limits } from '#rules/limits.js';
import { Button, Icon, Tappable, Text } from '#mobile/components';
import { FormError, FormField } from '#mobile/components/TextField';
import { useSavedActions } from '#mobile/entities/saved/useSavedActions';
import { useZodForm } from '#mobile/hooks/useZodForm';

function NoteForm({ row, draft, onDraft, onClose }) {
  const { t } = useTranslation('saved');
  const { setNote } = useSavedActions();
  const form = useZodForm(savedNoteInput, { defaultValues: { note: draft }, mode: 'onChange' });
  const save = form.submit(async ({ note }) => {
    if (note !== row.note) await setNote(row, note);
    onClose();
  });
  return (
    <View className="gap-2">
      <FormField
        control={form.control}
        name="note"
        label={t('note.label')}
        hint={t('note.hint')}
        placeholder={t('note.placeholder')}
        max={limits.savedNote}
        multiline
        autoFocus={draft === row.note}
        onEdited={onDraft}
      />
      <FormError control={form.control} />
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button small variant="grey" title={t('common:cancel')} onPress={onClose} />
        <Button small title={t('note.save')} onPress={save} />
      </View>
    </View>
  );
}

/** A row's note, edited in place. `drafts` outlives the row, which the list reuses as it scrolls. */
export function Note({ row, name, drafts, onEdit }) {
  const { t } = useTranslation('saved');
  const { professionalId, note } = row;
  const draft = useStore(drafts, (all) => all[professionalId]);
  const setDraft = (text) => drafts.setState({ [professionalId]: text });

  if (draft !== undefined) {
    return (
      <NoteForm
        key={professionalId}
        row={row}
        draft={draft}
        onDraft={setDraft}
        onClose={() => setDraft(undefined)}
      />
    );
  }
  return (
    <Tappable
      label={t(note ? 'note.editFor' : 'note.addFor', { name, note })}
      onPress={() => {
        setDraft(note);
        onEdit();
      }}
      className="min-h-touch flex-row items-center gap-2 rounded-control bg-fill px-3 py-2"
    >
      <Text variant="secondary" tone={note ? 'body' : 'secondary'} className="flex-1">
        {note || t('note.add')}
      </Text>
      <Icon name={note ? 'create-outline' : 'add'} size={18} />
    </Tappable>
  );
}
