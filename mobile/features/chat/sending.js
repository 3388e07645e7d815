import { create } from 'zustand';
import { ApiError, localError } from '#mobile/platform/api-error';
import { findUnsent, keepUnsent, removeUnsent, wasRemovedByOtherTab } from '#mobile/platform/files';
import { i18n } from '#mobile/platform/i18n';
import { newId } from '#mobile/platform/ids';
import { uploadFile } from '#mobile/platform/transfers';
import { deliverMessage } from './message-delivery.js';
import { isFor } from './unsent.js';
import { receiveMessage } from './live';
import { isUnopened, openOnServer } from './unopened';

export const MESSAGE = 'message';

/** By message id: `{ progress, cancel }` while its file goes up, then `{ mediaId }`. */
export const useUploads = create(() => ({}));

/** Messages follow those that wait under a stand-in, so that they keep their order. */
function queue(account, conversation, content) {
  const waiting = account.outbox
    .entries()
    .find((entry) => entry.kind === MESSAGE && !entry.refusal && isFor(conversation, entry));
  const standIn = isUnopened(conversation.id) ? conversation : waiting?.payload.standIn;
  const payload = { ...content, conversationId: (standIn ?? conversation).id, standIn };
  return account.outbox.add({ id: content.id, kind: MESSAGE, payload });
}

export const queueText = (account, conversation, text) =>
  queue(account, conversation, { id: newId(), text });

export async function queueFile(account, conversation, { uri, ...file }) {
  const id = newId();
  await keepUnsent(account.id, id, uri).catch(() => {
    throw localError('storage');
  });
  await queue(account, conversation, { id, file });
}

/** The entry goes before its file: a crash in between must not leave an entry without one. */
export async function removeQueued(account, { id, file }) {
  await account.outbox.discard(id);
  if (!file) return;
  useUploads.getState()[id]?.cancel?.();
  useUploads.setState({ [id]: undefined });
  await removeUnsent(account.id, id).catch(() => {});
}

async function uploadOnce(account, { id, file }) {
  const earlier = useUploads.getState()[id]?.mediaId;
  if (earlier) return earlier;

  const uri = await findUnsent(account.id, id);
  if (await wasRemovedByOtherTab(account.id, id)) return removeQueued(account, { id, file });
  if (!uri) throw new ApiError({ status: 410, code: 'fileGone', message: i18n.t('chat:fileGone') });

  const controller = new AbortController();
  const onProgress = (progress) =>
    useUploads.setState({ [id]: { progress, cancel: () => controller.abort() } });
  let media;
  try {
    onProgress(0);
    media = await uploadFile(account, { ...file, uri }, { onProgress, signal: controller.signal });
    return media.id;
  } catch (error) {
    // Sending a large file to a full server again and again would only use up the sender's data.
    throw Object.assign(error, { isFinal: error.status === 507 });
  } finally {
    useUploads.setState({ [id]: media && { mediaId: media.id } });
  }
}

export const messageHandler = {
  laneOf: ({ conversationId }) => conversationId,

  async send(payload, account) {
    const { file, standIn, ...message } = payload;
    if (standIn) message.conversationId = (await openOnServer(account, standIn.id)).id;
    if (file) message.mediaId = await uploadOnce(account, payload);
    // Cancel may have been tapped too early or too late to stop the upload.
    if (!account.outbox.entries().some(({ id }) => id === message.id)) return;
    const stored = await deliverMessage(account.socket, message);
    receiveMessage(account, stored);
    await removeQueued(account, payload);
  },

  // The upload may be what was refused, so a retry starts with a new one.
  onRefused: ({ id }) => useUploads.setState({ [id]: undefined }),
};
