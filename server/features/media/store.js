import { createReadStream } from 'node:fs';
import {
  attachmentMessages,
  attachmentProblem,
  claimedType,
  maxBytes,
  safeFileName,
} from '#rules/attachments.js';
import { requireWithinStorage } from '#server/core/stored-bytes.js';
import { inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { judgeFile } from './judge.js';
import { preparePhoto } from './photos.js';
import { presentMedia } from '#server/core/media-shapes.js';

const statuses = {
  fileTypeUnsupported: 415,
  fileEmpty: 400,
  imageDamaged: 400,
  imageTooLarge: 413,
  imageTooManyPixels: 413,
  imageTooDemanding: 413,
  documentTooLarge: 413,
};

const refuse = defineRefusals(
  Object.fromEntries(
    Object.entries(attachmentMessages).map(([name, words]) => [
      name,
      { status: statuses[name], ...words },
    ]),
  ),
);

export const thumbnailKey = (mediaId) => `${mediaId}.thumbnail`;

export const removeFiles = (storage, mediaId) =>
  Promise.all([storage.remove(mediaId), storage.remove(thumbnailKey(mediaId))]);

/** Stops at the largest limit. Until the content is judged, only the claim says which it broke. */
async function* capped(source, claim) {
  let sizeBytes = 0;
  for await (const chunk of Buffer.isBuffer(source) ? [source] : source) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxBytes.document)
      throw refuse[attachmentProblem(claimedType(claim), sizeBytes)]();
    yield chunk;
  }
}

const insertRecord = (outer, columns) =>
  inTransaction(outer, async (context) => {
    const row = await context.db
      .insertInto('media')
      .values({ ...columns, createdAt: context.clock.now() })
      .returningAll()
      .executeTakeFirst();
    await requireWithinStorage(context, row.uploadedBy);
    return row;
  });

// The record comes first and goes last, so a crash never leaves a file that no sweep would find.
async function record(context, columns, writeFiles) {
  const { db, storage } = context;
  const row = await insertRecord(context, columns);
  try {
    await writeFiles(row.id);
  } catch (error) {
    await removeFiles(storage, row.id);
    await db.deleteFrom('media').where('id', '=', row.id).execute();
    throw error;
  }
  return presentMedia(row);
}

/** Judges a stream or Buffer by its content and stores it. Resolves to the Media record. */
export function storeMedia(context, uploadedBy, source, claim) {
  const { storage } = context;
  return storage.spool(capped(source, claim), async ({ path, sizeBytes }) => {
    const type = await judgeFile(path, claim);
    const problem = attachmentProblem(type, sizeBytes);
    if (problem) throw refuse[problem]();

    const columns = {
      uploadedBy,
      kind: type.kind,
      mime: type.mime,
      name: safeFileName(claim.name, type),
    };
    if (type.kind === 'document') {
      return record(context, { ...columns, sizeBytes }, (id) =>
        storage.put(id, createReadStream(path)),
      );
    }

    const {
      photo,
      thumbnail,
      problem: fault,
      ...size
    } = await preparePhoto(path, type, uploadedBy);
    if (fault) throw refuse[fault]();
    return record(context, { ...columns, ...size, sizeBytes: photo.length }, async (id) => {
      await storage.put(id, photo);
      await storage.put(thumbnailKey(id), thumbnail);
    });
  });
}
