import { randomUUID } from 'node:crypto';
import { fold } from '#rules/fold.js';
import { inTransaction } from '#server/database/transaction.js';
import { refuse as refuseGenerally } from '#server/http/errors.js';
import { defineRefusals } from '#server/http/refusals.js';
import { lockUser, requireOnboarded } from '#server/core/users.js';
import { viewerOf } from '#server/core/viewer.js';
import { recommendationWords } from '#server/core/words.js';
import { requireProfessional } from '#server/core/professionals.js';
import { announceRetracted } from './announce.js';
import { isActive, ownRecommendation } from './lists.js';
import { wasTakenDown } from './take-down.js';
import { recheckPending, verification } from './verification.js';

const refuse = defineRefusals({
  ownProfile: {
    status: 403,
    en: 'You cannot recommend your own profile.',
    de: 'Du kannst dein eigenes Profil nicht empfehlen.',
  },
  idTaken: {
    status: 409,
    field: 'id',
    en: 'Another recommendation already has this id.',
    de: 'Eine andere Empfehlung hat bereits diese ID.',
  },
  serviceUnknown: {
    status: 400,
    field: 'serviceName',
    en: 'Choose one of the services on this profile.',
    de: 'Wähle eine der Leistungen aus diesem Profil.',
  },
});

const findActive = ({ db }, author, match) =>
  db
    .selectFrom('recommendations as r')
    .select(['id', 'authorId', 'professionalId', 'state'])
    .where((where) => where.and({ authorId: author.id, ...match }))
    .where(isActive)
    .executeTakeFirst();

async function withdrawWhere(context, author, match) {
  const active = await findActive(context, author, match);
  if (!active) return;
  await context.db
    .updateTable('recommendations')
    .set({ state: 'withdrawn' })
    .where('id', '=', active.id)
    .execute();
  await announceRetracted(context, active);
}

/** What the spam filter makes of a text. The one that it would replace is no twin of it. */
export async function judgeText(context, author, { professionalId, text }) {
  const replaced = await findActive(context, author, { professionalId });
  return verification.judgeText(context, author.id, text, {
    exceptId: replaced?.id,
    wasTakenDown: await wasTakenDown(context, author.id, professionalId),
  });
}

/** Replaces the author's recommendation for this professional, and verifies it if it can. */
export const recommend = (outer, author, { id = randomUUID(), ...input }) =>
  inTransaction(outer, async (context) => {
    const { professionalId, serviceName, text, hired } = input;
    const { db, clock } = context;
    requireOnboarded(author);
    const viewer = viewerOf(author);
    const professional = await requireProfessional(context, viewer, professionalId);
    if (professional.userId === author.id) throw refuse.ownProfile();
    const names = professional.services.map(({ name }) => name);
    const service = names.includes(serviceName)
      ? serviceName
      : names.find((name) => fold(name) === fold(serviceName));
    if (!service) throw refuse.serviceUnknown();

    // Two taps at once then replace each other in turn.
    await lockUser(context, author.id);
    const repeated = await ownRecommendation(context, viewer, id);
    if (repeated) return repeated;
    const judgement = await judgeText(context, author, input);
    await withdrawWhere(context, author, { professionalId });
    const inserted = await db
      .insertInto('recommendations')
      .values({
        id,
        authorId: author.id,
        professionalId,
        serviceName: service,
        text,
        hired,
        state: 'pending',
        words: recommendationWords({ text }),
        createdAt: clock.now(),
        ...judgement,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) throw refuse.idTaken();
    await recheckPending(context, author.id, { justPostedId: id });
    return ownRecommendation(context, viewer, id);
  });

export const withdraw = (outer, author, id) =>
  inTransaction(outer, async (context) => {
    // The author first, as in a move, so that the two cannot deadlock.
    await lockUser(context, author.id);
    await withdrawWhere(context, author, { id });
    const recommendation = await ownRecommendation(context, viewerOf(author), id);
    if (!recommendation) throw refuseGenerally.notFound();
    return recommendation;
  });
