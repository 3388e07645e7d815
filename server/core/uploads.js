export const findMedia = ({ db }, id) =>
  db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();

/** The kind of the user's own upload, if it is one. The sweep leaves it until the commit. */
export async function holdOwnUpload({ db }, uploadedBy, id) {
  const upload = await db
    .selectFrom('media')
    .select('kind')
    .where((where) => where.and({ id, uploadedBy }))
    .forShare()
    .executeTakeFirst();
  return upload?.kind;
}
