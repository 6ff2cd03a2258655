import { sql } from 'kysely';

const phrase = ({ token, whole }) => `"${token}"${whole ? '' : '*'}`;
const textMatches = (name, query) => sql`${sql.table(name)} match ${query}`;

/** The text index on SQLite: FTS5. */
export const sqliteText = {
  /**
   * A prefix of up to `prefixes` letters is read straight from the index. For a longer one FTS5
   * first gathers every match, which is slow for a common word.
   */
  createTextIndex(db, name, { prefixes = 3 } = {}) {
    const lengths = Array.from({ length: prefixes }, (_, i) => i + 1).join(' ');
    return sql`create virtual table ${sql.table(name)} using fts5(
      words, content='', contentless_delete=1, detail=none, prefix=${sql.lit(lengths)}, tokenize='ascii'
    )`.execute(db);
  },

  textDocument: (tokens) => tokens.join(' '),
  textQuery: (terms) =>
    terms
      .map((term) => (term.anyOf ? `(${term.anyOf.map(phrase).join(' OR ')})` : phrase(term)))
      .join(' AND '),
  textMatches,

  // The driver binds every number as a real, and FTS5 seeks only to an integer.
  newestMatches: (name, { query, before, keep, rows }) => sql`(
    select rowid from ${sql.table(name)}
    where ${textMatches(name, query)} and rowid < cast(${before} as integer)
      and ${keep(sql.ref(`${name}.rowid`))}
    order by rowid desc limit ${rows}
  )`,
};
