import { defineRefusals } from '#server/http/refusals.js';

function size(bytes, language) {
  const [amount, unit] = bytes % 2 ** 30 ? [bytes / 2 ** 20, 'MB'] : [bytes / 2 ** 30, 'GB'];
  return `${amount.toLocaleString(language)} ${unit}`;
}

const refuse = defineRefusals({
  // Not 429 or 507, which the app would keep retrying.
  storageUsedUp: {
    status: 403,
    en: (bytes) =>
      `Your uploads and messages have reached this server’s limit of ${size(bytes, 'en')}. Ask its operator for more.`,
    de: (bytes) =>
      `Deine Dateien und Nachrichten haben die Grenze dieses Servers von ${size(bytes, 'de')} erreicht. Bitte den Betreiber um mehr.`,
  },
});

/**
 * Call it in the transaction that has just stored an upload or a message. That write has counted
 * it and locked the count, so two at once cannot both take the last room.
 */
export async function requireWithinStorage({ db, settings }, userId) {
  const { bytes } = await db
    .selectFrom('storedBytes')
    .select('bytes')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (bytes > settings.accountBytes) throw refuse.storageUsedUp(settings.accountBytes);
}
