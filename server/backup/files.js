/** Copies the files of one storage to another, skipping and adding to `copied`: sizes by key. */
export async function copyFiles(from, to, copied = new Map()) {
  for await (const { key } of from.list()) {
    // A file can be removed between the listing and the reading.
    const file = !copied.has(key) && (await from.read(key));
    if (file) copied.set(key, await to.put(key, file.stream));
  }
  return copied;
}

export async function measureFiles(storage) {
  const media = { files: 0, bytes: 0 };
  for await (const { sizeBytes } of storage.list()) {
    media.files += 1;
    media.bytes += sizeBytes;
  }
  return media;
}
