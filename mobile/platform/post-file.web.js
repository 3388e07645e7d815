/** XMLHttpRequest, because `fetch` reports no upload progress. Resolves to `{ status, body }`. */
export async function postFile(url, file, { headers, signal, onProgress }) {
  const content = await (await fetch(file.uri, { signal })).blob();
  const form = new FormData();
  form.append('file', new Blob([content], { type: file.mime }), file.name);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload was cut off.'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
