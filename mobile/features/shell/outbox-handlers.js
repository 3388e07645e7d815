import { SAVED_CHANGE } from '#mobile/entities/saved/saved-changes.js';
import { CONTACTED, contactedHandler } from '#mobile/features/asks/contact-delivery';
import { MESSAGE, messageHandler } from '#mobile/features/chat/sending';
import { RECEIPT, receiptHandler } from '#mobile/features/plans/receipts';
import { savedHandler } from '#mobile/features/saved/sync';

/** Who sends each kind of outbox entry. Devices store these names, so they never change. */
export const outboxHandlers = {
  [CONTACTED]: contactedHandler,
  [MESSAGE]: messageHandler,
  [RECEIPT]: receiptHandler,
  [SAVED_CHANGE]: savedHandler,
};
