import { savedKinds } from './kinds.js';

/** The account value that holds `{ row, field, text }` for each text that lost to another change. */
export const LOST_TEXTS = 'lost-texts';

/** The account value that holds a note being typed, as `{ text, was }`. */
export const noteDraftName = (id) => `note-draft:${id}`;

const isSameText = (a, b) => a.row.id === b.row.id && a.field === b.field && a.text === b.text;

export const withoutText = (texts, lost) => (texts ?? []).filter((each) => !isSameText(each, lost));

/** Keeps what was typed into `fields` of a row, until the user has seen it. */
export async function keepLostTexts(values, row, fields) {
  for (const field of savedKinds[row.kind].texts.filter((name) => fields[name])) {
    const lost = { row, field, text: fields[field] };
    await values.set(LOST_TEXTS, [...withoutText(values.get(LOST_TEXTS), lost), lost]);
  }
}
