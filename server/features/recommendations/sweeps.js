import { inTransaction } from '#server/database/transaction.js';
import { recheckPending, rejectExpired } from './verification.js';

export default async function recommendationSweeps(app) {
  // In this order, so that one whose account came of age while the server was off is not rejected.
  app.sweeps.add('pending recommendations', (outer) =>
    inTransaction(outer, async (context) => {
      await recheckPending(context);
      await rejectExpired(context);
    }),
  );
}
