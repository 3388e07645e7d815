/** One note out of two about the same person. It may be longer than a note may be. */
export const joinNotes = (...notes) => [...new Set(notes)].filter(Boolean).join('\n');
