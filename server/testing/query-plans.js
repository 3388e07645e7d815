import { PreparingClient } from '#server/database/prepared.js';

const LARGE_TABLES = ['users', 'connections', 'professionals', 'recommendations', 'mentions'];

/** The `{ text, values }` of each query that this process sends while `work` runs. */
export async function statementsDuring(t, work) {
  const { mock } = t.mock.method(PreparingClient.prototype, 'query');
  await work();
  const statements = mock.calls.map(({ arguments: [text, values] }) => ({ text, values }));
  mock.restore();
  return statements.filter(({ text }) => /\bselect\b/.test(text));
}

/** Each step of a plan, and whether a LIMIT ends it early. */
const stepsOf = (step, isLimited = false) => [
  { ...step, isLimited },
  ...(step.Plans ?? []).flatMap((child) =>
    stepsOf(child, step['Node Type'] === 'Limit' && child['Parent Relationship'] === 'Outer'),
  ),
];

/**
 * The large tables and indexes that the plans of `statements` read from end to end. In a test's
 * small world that can be the cheapest way, so the planner is told that each row costs far more.
 */
export async function fullScansIn(pool, statements) {
  const client = await pool.connect();
  try {
    await client.query('begin; set local cpu_tuple_cost = 1; set local random_page_cost = 1');
    const { rows: indexes } = await client.query(
      `select indexrelid::regclass::text as name, pg_get_indexdef(indexrelid, 1, true) as first_column
       from pg_index where indrelid = any($1::regclass[])`,
      [LARGE_TABLES],
    );
    function isFullScan(step) {
      if (step['Node Type'] === 'Seq Scan') return LARGE_TABLES.includes(step['Relation Name']);
      const index = indexes.find(({ name }) => name === step['Index Name']);
      if (!index || (step.isLimited && !step.Filter)) return false;
      return !step['Index Cond']?.includes(`(${index.first_column} `);
    }

    const scans = [];
    for (const { text, values } of statements) {
      const { rows } = await client.query(`explain (format json) ${text}`, values);
      scans.push(...stepsOf(rows[0]['QUERY PLAN'][0].Plan).filter(isFullScan));
    }
    return scans.map((step) => step['Index Name'] ?? step['Relation Name']);
  } finally {
    await client.query('rollback').finally(() => client.release());
  }
}
