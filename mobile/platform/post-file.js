import { File, UploadType } from 'expo-file-system';

/** Streams a file from disk as the multipart field "file". Resolves to `{ status, body }`. */
export const postFile = (url, file, { headers, signal, onProgress }) =>
  new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mime,
    // A background session would wait for a network instead of failing, unseen by the outbox.
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
