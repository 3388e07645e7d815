import { attachmentMessages, attachmentProblem, claimedType } from '#rules/attachments.js';
import { ApiError, localError } from './api-error';
import { localCopy } from './files';
import { parseAnswer } from './http';
import { i18n } from './i18n';
import { postFile } from './post-file';
import { probeServer } from './reachability';
import { absoluteUrl } from './server-address';

const withHeaders = (account, attempt) =>
  account.credentials.withToken((token) =>
    attempt({ Authorization: `Bearer ${token}`, 'Accept-Language': i18n.language }),
  );

function cutOff() {
  probeServer();
  throw localError('offline');
}

/** Returns a picked file with its `kind` and usual `mime`, or throws what the server would say. */
export function checkFile(file, { photoOnly = false } = {}) {
  const claimed = claimedType(file);
  const type = photoOnly && claimed?.kind !== 'image' ? null : claimed;
  const code = attachmentProblem(type, file.sizeBytes);
  if (!code) return { ...file, kind: type.kind, mime: type.mime };
  throw new ApiError({ status: 400, code, message: attachmentMessages[code][i18n.language] });
}

/** Resolves to the Media record. `onProgress` gets a number from 0 to 1. */
export const uploadFile = (account, file, { onProgress, signal }) =>
  withHeaders(account, async (headers) => {
    // A phone names the part after its copy on disk, so the real name travels in the address.
    const url = absoluteUrl(`/media?${new URLSearchParams({ name: file.name })}`);
    const { status, body } = await postFile(url, file, { headers, signal, onProgress }).catch(
      cutOff,
    );
    return parseAnswer(status, body);
  });

/** Resolves to a local address for a private Media record's file, or for its thumbnail. */
export function downloadMedia(account, media, { thumbnail = false } = {}) {
  const key = thumbnail ? `${media.id}-thumbnail` : media.id;
  const url = absoluteUrl(thumbnail ? media.thumbnailUrl : media.url);
  return localCopy(account.id, { key, name: media.name, mime: media.mime }, () =>
    withHeaders(account, async (headers) => {
      const response = await fetch(url, { headers }).catch(cutOff);
      if (!response.ok) return parseAnswer(response.status, await response.text());
      const bytes = new Uint8Array(await response.arrayBuffer().catch(cutOff));
      // Android's fetch gives a download that broke off as if it were whole.
      const length = thumbnail ? Number(response.headers.get('content-length')) : media.sizeBytes;
      return bytes.length < length ? cutOff() : bytes;
    }),
  );
}
