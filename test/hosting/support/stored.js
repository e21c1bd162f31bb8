import assert from "node:assert/strict";

export async function tableNames(site) {
  const tables = await site.sql(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  return tables.map(({ tablename }) => tablename);
}

// Answers { table: value }, where `aggregate` is SQL over each table's rows, named `stored`.
export async function summarise(site, tables, aggregate) {
  const columns = tables.map(
    (name) => `(SELECT ${aggregate} FROM ${name} stored) AS ${name}`,
  );
  return (await site.sql(`SELECT ${columns.join()}`))[0];
}

export async function assertTotalsMatchCompletions(site) {
  const wrongMonths = await site.sql(`
    SELECT "spaceId", month, "userId" FROM (
      SELECT "spaceId", month, "userId", stars, completed FROM monthly_totals
      UNION ALL
      SELECT "spaceId", to_char(day, 'YYYY-MM'), "userId", -stars, -1 FROM completions WHERE NOT undone
    ) ledger GROUP BY 1, 2, 3 HAVING sum(stars) <> 0 OR sum(completed) <> 0`);
  const wrongSpaces = await site.sql(`
    SELECT id FROM spaces WHERE (stars, completed) <> (
      SELECT coalesce(sum(stars), 0), count(*) FROM completions WHERE "spaceId" = spaces.id AND NOT undone
    )`);
  assert.deepEqual([...wrongMonths, ...wrongSpaces], []);
}
