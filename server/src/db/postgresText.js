import { sql } from 'kysely';

// GIN reads every word that a prefix starts, so the shortest prefixes are stored as words themselves.
const SHORT_PREFIXES = [1, 2];
// Rows that are read before GIN is asked, for each word and operator of a query, up to seven.
const RECENT = 600;

const start = (token, length) => `${[...token].slice(0, length).join('')}*`;

function lexeme({ token, whole }) {
  if (whole) return `'${token}'`;
  return SHORT_PREFIXES.includes([...token].length) ? `'${token}*'` : `'${token}':*`;
}

// A value in a subquery is hidden from the planner, which then keeps one plan for all searches.
const unseen = (value, type) => sql`(select ${value}::${sql.raw(type)})`;

/** The text index on PostgreSQL. Text cast to tsvector or tsquery skips PostgreSQL's own parser. */
export const postgresText = {
  async createTextIndex(db, name) {
    await db.schema
      .createTable(name)
      .addColumn('rowid', 'bigint', (column) => column.primaryKey())
      .addColumn('words', sql`tsvector`, (column) => column.notNull())
      .execute();
    await db.schema.createIndex(`${name}Words`).on(name).using('gin').column('words').execute();
  },

  textDocument(tokens) {
    const starts = tokens.flatMap((token) => SHORT_PREFIXES.map((length) => start(token, length)));
    return [...tokens, ...new Set(starts)].join(' ');
  },
  textQuery: (terms) =>
    terms
      .map((term) => (term.anyOf ? `(${term.anyOf.map(lexeme).join(' | ')})` : lexeme(term)))
      .join(' & '),
  textMatches: (name, query) => sql`${sql.table(name)}.words @@ ${query}::tsquery`,

  /**
   * Reading back from the newest row suits a common word, GIN suits a rare one, and the planner
   * cannot tell them apart. So the recent rows are read first, and GIN only if the page is still
   * short. `offset 0` keeps the planner from merging the steps.
   */
  newestMatches(name, { query, before, keep, rows }) {
    const table = sql.table(name);
    const matches = sql`words @@ ${unseen(query, 'tsquery')}`;
    const recent = sql`${sql.lit(RECENT)} * least(numnode(${unseen(query, 'tsquery')}), 7)`;
    const backwards = sql`${table} where rowid < ${unseen(before, 'bigint')} order by rowid desc`;
    return sql`(
      select rowid from (
        (select rowid from (select * from ${backwards} limit ${recent}) recent
          where ${matches})
        union all
        (select rowid from (select rowid from ${table} where ${matches} offset 0) everywhere
          where rowid < (select rowid from ${backwards} offset ${recent} - 1 limit 1)
          order by rowid desc offset 0)
      ) found
      where ${keep(sql.ref('found.rowid'))}
      limit ${unseen(rows, 'bigint')}
    )`;
  },
};
