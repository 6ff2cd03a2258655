import { sql } from 'kysely';
import { prepared } from './prepared.js';
import { documentTokens, queryTerms, tag } from './tokens.js';

const DOCUMENT = { rowid: 'bigint', words: 'tsvector' };

const tagTerm = (value) => ({ token: tag(value), whole: true });

function addingTo(name) {
  const insert = prepared((db, $, engine) =>
    db
      .insertInto(name)
      .columns(Object.keys(DOCUMENT))
      .expression(db.selectFrom(engine.rowsOf($.rows, DOCUMENT).as('document')).selectAll()),
  );
  return (tx, documents) => {
    const rows = documents.map(({ n, text, tags = [] }) => ({
      rowid: n,
      words: tx.engine.textDocument([...documentTokens(text), ...tags.map(tag)]),
    }));
    return insert(tx, { rows: JSON.stringify(rows) });
  };
}

/**
 * A full-text index whose `rowid` is the `n` of a record. A search starts from the index and
 * takes its order and cursor from `rowid`: SQLite is hundreds of times slower on the record's key.
 * Tags are exact values that a search can require, such as `skill:figma`. Of a list of tags in a
 * search, one is enough.
 */
export const textIndex = (name) => ({
  /** `(tx, documents)`, where each is `{ n, text, tags }`. */
  add: addingTo(name),

  /** `numbers` is a list or a subquery. */
  remove: ({ db }, numbers) => db.deleteFrom(name).where('rowid', 'in', numbers).execute(),

  /** The value for `matching` and `newest`, or null when nothing can match: the text has no word in it. */
  query({ engine }, text, tags = []) {
    const terms = text ? queryTerms(text) : [];
    if (text && terms.length === 0) return null;
    return engine.textQuery([
      ...terms,
      ...tags.map((value) =>
        Array.isArray(value) ? { anyOf: value.map(tagTerm) } : tagTerm(value),
      ),
    ]);
  },

  matching: (db, engine, query) => db.selectFrom(name).where(engine.textMatches(name, query)),

  /**
   * A subquery of the `rowid` of the newest matches, `rows` at most, all below `before`.
   * `keep(rowid)` may give a subquery of one value, which must then be true.
   */
  newest: (engine, { query, before, keep = () => sql`true`, rows }) =>
    engine.newestMatches(name, { query, before: before ?? Number.MAX_SAFE_INTEGER, keep, rows }),
});
