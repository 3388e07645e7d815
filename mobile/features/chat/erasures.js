import { limits } from '#rules/limits.js';
import { PAGE_SIZE, syncedSeq, withMessages } from './transcript.js';

/** Rereads what `catchUp` left unchecked of the `known` messages: all before their last page. */
export async function withOlderErasures(fetchPage, transcript, known) {
  const end = Math.min(syncedSeq(known) - PAGE_SIZE, syncedSeq(transcript));
  const start = (transcript.messages[0]?.seq ?? 1) - 1;
  let checked = transcript;
  for (let after = start; after < end; after += limits.pageSize) {
    const { items } = await fetchPage({ after, limit: Math.min(limits.pageSize, end - after) });
    checked = withMessages(checked, items);
  }
  return checked;
}
