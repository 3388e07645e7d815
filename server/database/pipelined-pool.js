import { isPrepared } from './prepared.js';

/**
 * The embedded database's pool of one connection, as Kysely uses it. Prepared statements that come
 * alone share the connection and are sent at once, so the database's thread never waits for this
 * one. Anything else, such as a transaction, has it to itself. All keep their order.
 */
export function pipelined(pool) {
  let open = null;

  function borrowFor(firstStatement) {
    const isShared = isPrepared(firstStatement);
    const loan = (isShared && open) || { client: pool.connect(), borrowers: 0 };
    open = isShared ? loan : null;
    loan.borrowers += 1;
    return loan;
  }

  function giveBack(loan, isBroken) {
    if (--loan.borrowers > 0) return;
    if (open === loan) open = null;
    // A failure to connect has reached each borrower already.
    loan.client.then(
      (client) => client.release(isBroken),
      () => {},
    );
  }

  return {
    async connect() {
      let loan;
      return {
        query: async (text, values) =>
          (await (loan ??= borrowFor(text)).client).query(text, values),
        release: (isBroken) => loan && giveBack(loan, isBroken),
      };
    },
    end: () => pool.end(),
  };
}
