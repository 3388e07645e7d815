import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '#rules/input/describe.js';
import { professionalInput } from '#rules/input/professional.js';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { errorMessage } from '#mobile/platform/api-error';
import { useMe } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';
import { differences, valuesOf, withPublicPoint } from './form-values';
import { useSaveProfile } from './queries';

// Kept on the device too, for the exits that can't ask first, such as a reload or a killed app.
function useStoredEdits() {
  const [stored, store] = useAccountValue('profile-edits', null, { persist: true });
  const [edits, setEdits] = useState(stored);
  // State of its own, since the store answers too late for a text field's cursor.
  const latest = useRef(stored);

  function updateEdits(update) {
    latest.current = update(latest.current);
    setEdits(latest.current);
    store(latest.current);
  }
  return [edits, updateEdits];
}

function errorsIn(values, language) {
  const issues = professionalInput.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], describeIssue(issue, language)]));
}

/** The saved profile with the user's edits laid over it, so a refetch can't undo those. */
export function useProfileForm(profile) {
  const { t, i18n } = useTranslation('editor');
  const saved = valuesOf(profile, useMe());
  const saving = useSaveProfile();
  const [edits, updateEdits] = useStoredEdits();
  // What the last refused attempt to save wanted besides the edits. Errors show only after one.
  const [attempt, setAttempt] = useState(null);

  const values = { ...saved, ...edits };
  const errors = attempt ? errorsIn({ ...values, ...attempt }, i18n.language) : {};

  function save(change = {}, message = t(values.published ? 'saved' : 'savedUnpublished')) {
    const { data } = professionalInput.safeParse({ ...values, ...change });
    setAttempt(data ? null : change);
    if (!data) return;
    saving.mutate(withPublicPoint(data, values.exactAddress), {
      onSuccess() {
        // What was typed while the save was under way is still unsaved.
        updateEdits((latest) => differences(latest, values));
        toast(message);
      },
    });
  }

  // Unpublishing must not wait for half-finished edits, so it leaves them unsaved.
  const unpublish = () =>
    saving.mutate(
      { ...saved, published: false },
      {
        onSuccess: () => toast(t('unpublished')),
      },
    );

  return {
    values,
    errors,
    discard() {
      updateEdits(() => null);
      setAttempt(null);
      saving.reset();
    },
    unsaved: differences(edits, saved) !== null,
    saving: saving.isPending,
    failure: saving.error && errorMessage(saving.error),
    change: (changes) => updateEdits((earlier) => ({ ...earlier, ...changes })),
    save: () => save(),
    setPublished: (published) => (published ? save({ published }, t('published')) : unpublish()),
  };
}
