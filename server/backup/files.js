/** Copies the files of one storage to another, and gives the keys of those that it copied. */
export async function copyFiles(from, to, isWanted = () => true) {
  const copied = new Set();
  for await (const { key } of from.list()) {
    // A file can be removed between the listing and the reading.
    const file = (await isWanted(key)) && (await from.read(key));
    if (!file) continue;
    await to.put(key, file.stream);
    copied.add(key);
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
