import { attachmentMessages, attachmentProblem, claimedType } from '#rules/attachments.js';
import { SECOND } from '#rules/time.js';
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

// Long enough for the server to work on a photo once its last byte is up.
const STALLED_AFTER = 45 * SECOND;

/**
 * Runs `transfer({ signal, moved })` for as long as it keeps calling `moved`, since on a slow
 * network no overall limit would be fair. Aborting `cancelled` ends it too.
 */
function unlessStalled(transfer, cancelled) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  cancelled?.addEventListener('abort', abort);
  let timer;
  return new Promise((resolve, reject) => {
    function giveUp() {
      reject(new ApiError({ code: 'stalled', message: i18n.t('errors.stalled') }));
      abort();
    }
    function moved() {
      clearTimeout(timer);
      timer = setTimeout(giveUp, STALLED_AFTER);
    }
    moved();
    transfer({ signal: controller.signal, moved }).catch(cutOff).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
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
    const post = ({ signal: stop, moved }) =>
      postFile(url, file, {
        headers,
        signal: stop,
        onProgress(share) {
          moved();
          onProgress(share);
        },
      });
    const { status, body } = await unlessStalled(post, signal);
    return parseAnswer(status, body);
  });

/** Resolves to a local address for a private Media record's file, or for its thumbnail. */
export function downloadMedia(account, media, { thumbnail = false } = {}) {
  const key = thumbnail ? `${media.id}-thumbnail` : media.id;
  const url = absoluteUrl(thumbnail ? media.thumbnailUrl : media.url);
  return localCopy(account.id, { key, name: media.name, mime: media.mime }, () =>
    withHeaders(account, async (headers) => {
      const response = await unlessStalled(({ signal }) => fetch(url, { headers, signal }));
      if (!response.ok) return parseAnswer(response.status, await response.text());
      const bytes = new Uint8Array(await response.arrayBuffer().catch(cutOff));
      // Android's fetch gives a download that broke off as if it were whole.
      const length = thumbnail ? Number(response.headers.get('content-length')) : media.sizeBytes;
      return bytes.length < length ? cutOff() : bytes;
    }),
  );
}
