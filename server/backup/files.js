import { sql } from 'kysely';
import { thumbnailKey } from '#server/features/media/store.js';
import { placeOf } from '#server/gateways/file-storage.js';
import { hashOf } from './checksums.js';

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

async function* mediaRecords(db, until) {
  for (let after = null; ;) {
    const { rows } = await sql`select id, kind, size_bytes from media
      where created_at <= ${until} ${after ? sql`and id > ${after}` : sql``} order by id limit 1000`.execute(
      db,
    );
    if (rows.length === 0) return;
    yield* rows;
    after = rows.at(-1).id;
  }
}

async function isWhole(storage, key, sizeBytes, checksums) {
  const file = await storage.read(key);
  if (!file) return false;
  const isRightSize = file.sizeBytes === (sizeBytes ?? file.sizeBytes);
  if (isRightSize && checksums) return (await hashOf(file.stream)) === checksums.get(key);
  file.stream.destroy();
  return isRightSize;
}

/**
 * The keys of the files that `db` has a record of, by whether `storage` holds them whole: of the
 * recorded size and, given `checksums`, of that hash. Records made after `until` are left out.
 * `db` must have no plugins.
 */
export async function checkFiles(db, storage, { checksums, until = 'infinity' }) {
  const [whole, faulty] = [new Set(), []];
  for await (const { id, kind, size_bytes: size } of mediaRecords(db, until)) {
    const files = kind === 'image' ? [[id, size], [thumbnailKey(id)]] : [[id, size]];
    for (const [key, sizeBytes] of files) {
      if (await isWhole(storage, key, sizeBytes, checksums)) whole.add(key);
      else faulty.push(key);
    }
  }
  return { whole, faulty };
}

/** Lines that name media files as they lie under a backup or a DATA_DIR. */
export const listOfFiles = (keys) => keys.map((key) => `  media/${placeOf(key)}`).join('\n');
