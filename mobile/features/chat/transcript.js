import { limits } from '#rules/limits.js';

// A transcript is { messages, clockOffset }: part of a conversation, oldest first. The server
// numbers a conversation's messages 1, 2, 3, so a gap or an older page shows in the numbers alone.

export const PAGE_SIZE = 40;

export const emptyTranscript = { messages: [], clockOffset: 0 };

// Further behind than this, a fresh last page is quicker than catching up.
const MAX_CATCH_UP = 5 * limits.pageSize;

const isDecided = (quote) => quote.withdrawn || ['accepted', 'declined'].includes(quote.state);

/** A decision is final, so a late copy of the undecided quote changes nothing. */
export const withQuote = (transcript, quote) => ({
  ...transcript,
  messages: transcript.messages.map((message) =>
    message.quote?.id === quote.id && !isDecided(message.quote) ? { ...message, quote } : message,
  ),
});

/** Adds messages that may come twice, late or in any order. An erasure replaces what was known. */
export function withMessages(transcript, arrived) {
  const erased = arrived.filter((message) => message.kind === 'erased');
  const bySeq = new Map(
    [...arrived, ...transcript.messages, ...erased].map((message) => [message.seq, message]),
  );
  const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
  const quotes = arrived.flatMap((message) => message.quote ?? []);
  return quotes.reduce(withQuote, { ...transcript, messages });
}

/** The number up to which nothing is missing: the cursor to catch up from. */
export function syncedSeq({ messages }) {
  const gap = messages.findIndex((message, index) => message.seq !== messages[0].seq + index);
  return messages.at(gap === -1 ? -1 : gap - 1)?.seq ?? 0;
}

export const hasGap = (transcript) =>
  syncedSeq(transcript) < (transcript.messages.at(-1)?.seq ?? 0);

export const hasOlder = ({ messages }) => messages[0]?.seq > 1;

/** A server restored from a backup lacks messages that the device has, and reuses their numbers. */
function wasRestored({ messages }, { items, lastSeq }) {
  const ids = new Map(items.map(({ seq, id }) => [seq, id]));
  return messages.some(({ seq, id }) => seq > lastSeq || (ids.has(seq) && ids.get(seq) !== id));
}

/**
 * Brings a `known` transcript up to date, or starts one from the last page. It begins a page
 * before the cursor, because messages that the device has may have been erased since.
 */
export async function catchUp(fetchPage, known, overlap = PAGE_SIZE) {
  const cursor = known && syncedSeq(known);
  const page = await fetchPage(
    known ? { after: Math.max(0, cursor - overlap), limit: limits.pageSize } : { limit: PAGE_SIZE },
  );
  if (known && (page.lastSeq > cursor + MAX_CATCH_UP || wasRestored(known, page)))
    return catchUp(fetchPage);

  const clockOffset = new Date(page.serverTime) - Date.now();
  const transcript = withMessages({ messages: known?.messages ?? [], clockOffset }, page.items);
  return known && page.nextCursor ? catchUp(fetchPage, transcript, 0) : transcript;
}
