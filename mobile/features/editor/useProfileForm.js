import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '#rules/input/describe.js';
import { professionalInput } from '#rules/input/professional.js';
import { useAccountValue } from '#mobile/hooks/useAccountValue';
import { errorMessage } from '#mobile/platform/api-error';
import { useMe } from '#mobile/platform/session';
import { toast } from '#mobile/platform/toast';
import { afterSaving, conflictsIn, resolve, settle, valuesWith, withChanges } from './draft.js';
import { valuesOf } from './form-values.js';
import { useSaveDraft, useUnpublish } from './queries';

function errorsIn(values, language) {
  const issues = professionalInput.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], describeIssue(issue, language)]));
}

/** The saved profile with the user's draft laid over it, so a refetch can't undo that. */
export function useProfileForm(profile) {
  const { t, i18n } = useTranslation('editor');
  const me = useMe();
  const saved = useMemo(() => valuesOf(profile, me), [profile, me]);
  // One for every open editor, and kept for the exits that can't ask first, such as a killed app.
  const [draft, setDraft] = useAccountValue('profile-edits', null, { persist: true });
  const saving = useSaveDraft((sent) => setDraft((latest) => afterSaving(latest, sent)));
  const hiding = useUnpublish();
  // What the last attempt that was held back wanted besides the draft. Errors show only after one.
  const [heldBack, setHeldBack] = useState(null);

  useEffect(() => setDraft((latest) => settle(latest, saved)), [setDraft, saved]);

  const values = valuesWith(draft, saved);
  const failure = saving.error ?? hiding.error;

  function forgetProblems() {
    setHeldBack(null);
    saving.reset();
    hiding.reset();
  }

  async function save(extra = {}, message = null) {
    forgetProblems();
    const result = await saving.mutateAsync({ draft, profile, me, extra }).catch(() => undefined);
    if (result === null) setHeldBack(extra);
    if (result) toast(message ?? t(result.profile.published ? 'saved' : 'savedUnpublished'));
  }

  // Unpublishing must not wait for half-finished edits, so it leaves them unsaved.
  function unpublish() {
    forgetProblems();
    hiding.mutate(undefined, { onSuccess: () => toast(t('unpublished')) });
  }

  return {
    values,
    saved,
    errors: heldBack ? errorsIn({ ...values, ...heldBack }, i18n.language) : {},
    conflicts: heldBack ? conflictsIn(draft, saved) : [],
    unsaved: settle(draft, saved) !== null,
    saving: saving.isPending || hiding.isPending,
    failure: failure && errorMessage(failure),
    change: (changes) => setDraft((latest) => withChanges(latest, saved, changes)),
    resolve: (name, choice) => setDraft((latest) => resolve(latest, saved, name, choice)),
    forgetProblems,
    discard() {
      setDraft(null);
      forgetProblems();
    },
    save: () => save(),
    setPublished: (published) => (published ? save({ published }, t('published')) : unpublish()),
  };
}
