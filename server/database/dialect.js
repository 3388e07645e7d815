import { CamelCasePlugin, Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import { prepared } from './prepared.js';

const casing = new CamelCasePlugin();
const preparedNode = prepared.toOperationNode();

/**
 * Writes names in snake_case as it meets them, where Kysely's plugin would first copy the whole
 * statement. After the mark of a prepared statement, a fragment that is used several times is
 * compiled once, and its values are sent once.
 */
class Compiler extends PostgresQueryCompiler {
  #textOf = null;
  #fragment = '';

  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(casing.snakeCase(name));
  }

  append(text) {
    this.#fragment += text;
  }

  getSql() {
    return this.#fragment;
  }

  compileQuery(node, queryId) {
    this.#textOf = null;
    this.#fragment = '';
    return super.compileQuery(node, queryId);
  }

  visitRaw(node) {
    if (node === preparedNode) this.#textOf = new Map();
    const before = this.#fragment;
    this.#fragment = this.#textOf?.get(node) ?? '';
    if (!this.#fragment) super.visitRaw(node);
    this.#textOf?.set(node, this.#fragment);
    this.#fragment = before + this.#fragment;
  }
}

class Dialect extends PostgresDialect {
  createQueryCompiler() {
    return new Compiler();
  }
}

/** Gives columns their names in camelCase. The keys inside a JSON value stay as they are. */
const camelCaseColumns = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    const names = Object.keys(result.rows[0] ?? {}).map((name) => [name, casing.camelCase(name)]);
    const blank = Object.fromEntries(names.map(([, camel]) => [camel, null]));
    // Taken out, since pg's result outlives the young heap, and would carry its rows into the old.
    const rows = result.rows.splice(0).map((row) => {
      const renamed = { ...blank };
      for (const [name, camel] of names) renamed[camel] = row[name];
      return renamed;
    });
    return { ...result, rows };
  },
};

/** Kysely over `pool`, for names that are camelCase in JavaScript and snake_case in SQL. */
export const queryBuilderFor = (pool) =>
  new Kysely({ dialect: new Dialect({ pool }), plugins: [camelCaseColumns] });
