import { create } from 'zustand';
import { ApiError, localError } from '#mobile/platform/api-error';
import { findUnsent, keepUnsent, removeUnsent, wasRemovedByOtherTab } from '#mobile/platform/files';
import { i18n } from '#mobile/platform/i18n';
import { newId } from '#mobile/platform/ids';
import { uploadFile } from '#mobile/platform/transfers';
import { deliverMessage } from './message-delivery.js';
import { receiveMessage } from './live';

export const MESSAGE = 'message';

/** By message id: `{ progress, cancel }` while its file goes up, then `{ mediaId }`. */
export const useUploads = create(() => ({}));

export function queueText(account, conversationId, text) {
  const id = newId();
  return account.outbox.add({ id, kind: MESSAGE, payload: { id, conversationId, text } });
}

export async function queueFile(account, conversationId, { uri, ...file }) {
  const id = newId();
  await keepUnsent(account.id, id, uri).catch(() => {
    throw localError('storage');
  });
  await account.outbox.add({ id, kind: MESSAGE, payload: { id, conversationId, file } });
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
  } finally {
    useUploads.setState({ [id]: media && { mediaId: media.id } });
  }
}

export const messageHandler = {
  async send(payload, account) {
    const { file, ...message } = payload;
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
