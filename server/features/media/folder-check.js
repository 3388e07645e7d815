const SAMPLE = 5;

/** True if the database knows of uploads, and the storage has none of the few that are tried. */
export async function lacksUploads({ db, storage }) {
  const records = await db.selectFrom('media').select('id').limit(SAMPLE).execute();
  const files = await Promise.all(records.map(({ id }) => storage.read(id)));
  for (const file of files) file?.stream.destroy();
  return records.length > 0 && !files.some(Boolean);
}
