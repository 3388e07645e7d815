import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';

const MARK = '/* prepared */';
const MOST_PER_CONNECTION = 100;

/** Put into a statement whose planning costs more than running it, so that it is planned once. */
export const prepared = sql.raw(MARK);

export const isPrepared = (text) => typeof text === 'string' && text.includes(MARK);

/**
 * A parameter that the planner cannot look at. PostgreSQL keeps one plan for a prepared statement
 * only if knowing the values would not seem to make a cheaper one.
 */
export const opaque = (value, type) => sql(['(select ', `::${type})::${type}`], value);

/** Gives marked statements a name, which Kysely itself cannot do. */
export class PreparingClient extends pg.Client {
  #names = new Map();

  #nameFor(text) {
    if (!this.#names.has(text) && this.#names.size < MOST_PER_CONNECTION) {
      this.#names.set(text, createHash('sha256').update(text).digest('base64url'));
    }
    return this.#names.get(text);
  }

  query(text, ...rest) {
    return super.query(isPrepared(text) ? { text, name: this.#nameFor(text) } : text, ...rest);
  }
}
