import { randomUUID } from 'node:crypto';
import { toMinorUnits } from '#rules/money.js';
import { inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import {
  conversationsOf,
  requireConversation,
  requireOpen,
} from '#server/features/chat/membership.js';
import { alreadySent, appendMessage } from '#server/features/chat/messages.js';
import { presentQuote } from '#server/features/chat/quote-shapes.js';
import { remindOfProfessional } from '#server/features/reminders/reminders.js';

const refuse = defineRefusals({
  quoteUnknown: {
    status: 404,
    en: 'This quote is not available.',
    de: 'Dieses Angebot ist nicht verfügbar.',
  },
  onlyProfessionalQuotes: {
    status: 403,
    en: 'Only the professional can send a quote.',
    de: 'Nur der Profi kann ein Angebot senden.',
  },
  onlySeekerDecides: {
    status: 403,
    en: 'Only the client can accept or decline a quote.',
    de: 'Nur wer das Angebot erhalten hat, kann es annehmen oder ablehnen.',
  },
  onlyProfessionalWithdraws: {
    status: 403,
    en: 'Only the professional can withdraw a quote.',
    de: 'Nur der Profi kann ein Angebot zurückziehen.',
  },
  quoteWithdrawn: {
    status: 409,
    en: 'This quote was withdrawn. Ask for a new one.',
    de: 'Dieses Angebot wurde zurückgezogen. Bitte um ein neues.',
  },
  quoteExpired: {
    status: 409,
    en: 'This quote has expired. Ask for a new one.',
    de: 'Dieses Angebot ist abgelaufen. Bitte um ein neues.',
  },
  quoteDecided: {
    status: 409,
    en: (state) => `This quote has already been ${state}.`,
    de: (state) =>
      `Dieses Angebot wurde bereits ${state === 'accepted' ? 'angenommen' : 'abgelehnt'}.`,
  },
  quoteAlreadySent: {
    status: 409,
    en: 'Your first try did arrive. Close this form to see it, and send changes as a new quote.',
    de: 'Dein erster Versuch ist angekommen. Schließe das Formular und sende Änderungen als neues Angebot.',
  },
});

export async function showQuote({ db, clock }, userId, id) {
  const row = await db
    .selectFrom('quotes')
    .selectAll()
    .where('id', '=', id)
    .where(
      'conversationId',
      'in',
      conversationsOf(db, userId).clearSelect().select('conversations.id'),
    )
    .executeTakeFirst();
  if (!row) throw refuse.quoteUnknown();
  return presentQuote(row, clock.now());
}

export const sendQuote = (outer, senderId, conversationId, { id = randomUUID(), ...offer }) =>
  inTransaction(outer, async (context) => {
    const conversation = await requireConversation(context, senderId, conversationId, {
      lock: true,
    });
    if (conversation.providerId !== senderId) throw refuse.onlyProfessionalQuotes();

    const repeated = await alreadySent(context, conversation, senderId, id);
    if (repeated) {
      const unchanged = Object.entries(offer).every(
        ([name, value]) => repeated.quote?.[name] === value,
      );
      if (!unchanged) throw refuse.quoteAlreadySent();
      return repeated.quote;
    }

    requireOpen(conversation);
    const { amount, ...terms } = offer;
    const { id: quoteId } = await context.db
      .insertInto('quotes')
      .values({
        ...terms,
        conversationId,
        amountMinor: toMinorUnits(amount, terms.currency),
        state: 'sent',
        createdAt: context.clock.now(),
      })
      .returning('id')
      .executeTakeFirst();
    return (await appendMessage(context, conversation, { id, senderId, kind: 'quote', quoteId }))
      .quote;
  });

/** Locks a quote's conversation and then reads the quote: of two racing taps, the second waits. */
async function lockQuote(context, userId, quoteId) {
  const { conversationId } = await showQuote(context, userId, quoteId);
  const conversation = await requireConversation(context, userId, conversationId, { lock: true });
  return { conversation, quote: await showQuote(context, userId, quoteId) };
}

/** The decision is a message too, so an app that was offline learns of it by catching up. */
async function settle(context, senderId, { conversation, quote }, state) {
  requireOpen(conversation);
  if (quote.withdrawn) throw refuse.quoteWithdrawn();
  if (quote.state === 'expired') throw refuse.quoteExpired();
  if (quote.state !== 'sent') throw refuse.quoteDecided(quote.state);

  await context.db.updateTable('quotes').set({ state }).where('id', '=', quote.id).execute();
  const decision = { id: randomUUID(), senderId, kind: 'decision', quoteId: quote.id };
  return (await appendMessage(context, conversation, decision)).quote;
}

export const decideQuote = (outer, senderId, quoteId, state) =>
  inTransaction(outer, async (context) => {
    const locked = await lockQuote(context, senderId, quoteId);
    if (locked.conversation.seekerId !== senderId) throw refuse.onlySeekerDecides();
    if (state === 'accepted') {
      await remindOfProfessional(context, senderId, locked.conversation.professionalId);
    }
    return settle(context, senderId, locked, state);
  });

/** Withdrawing again changes nothing, nor does withdrawing one that has just run out. */
export const withdrawQuote = (outer, senderId, quoteId) =>
  inTransaction(outer, async (context) => {
    const locked = await lockQuote(context, senderId, quoteId);
    if (locked.conversation.providerId !== senderId) throw refuse.onlyProfessionalWithdraws();
    if (locked.quote.state === 'expired') return locked.quote;
    return settle(context, senderId, locked, 'withdrawn');
  });
