import { professionalInput } from '#rules/input/professional.js';
import { isSame } from '#rules/same.js';
import { conflictsIn, editedFields, settle, valuesWith } from './draft.js';
import { valuesOf, withPublicPoint } from './form-values.js';

export const PROFILE_PATH = '/me/professional';

function changesFor({ draft, profile, me, extra }, input) {
  const edited = profile ? editedFields(settle(draft, valuesOf(profile, me))) : Object.keys(input);
  const names = edited.filter((name) => name in input);
  const of = (values) => Object.fromEntries(names.map((name) => [name, values?.[name] ?? null]));
  return { ...of(input), ...extra, was: of(profile) };
}

/**
 * Saves a draft's fields and the `extra` ones, and no others. If the profile has changed meanwhile,
 * `reload()` gives the new one and the two are merged. Resolves to `{ profile, sent }`, or to null
 * if the user must first mend a field or choose between two values.
 */
export async function saveDraft({ api, reload }, attempt) {
  const { draft, profile, me, extra } = attempt;
  const saved = valuesOf(profile, me);
  const values = valuesWith(draft, saved);
  const { data } = professionalInput.safeParse({ ...values, ...extra });
  if (!data || conflictsIn(draft, saved).length > 0) return null;
  try {
    const changes = changesFor(attempt, withPublicPoint(data, values.exactAddress));
    const result = await api.patch(PROFILE_PATH, changes);
    return { profile: result, sent: { values, saved: valuesOf(result, me) } };
  } catch (error) {
    if (error.code !== 'changed_meanwhile') throw error;
    const latest = await reload();
    if (isSame(latest, profile)) throw error;
    return saveDraft({ api, reload }, { ...attempt, profile: latest });
  }
}
